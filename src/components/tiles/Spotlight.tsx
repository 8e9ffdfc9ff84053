import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme/metrics';

interface Props {
  /** The ring shows anew for each new object. */
  request: object;
}

const SHOWN_MS = 4000;

/** A ring that points a tile out for a few seconds. */
export function Spotlight({ request }: Props): ReactNode {
  const { chosen } = useTheme();
  const [ended, setEnded] = useState<object>();

  useEffect(() => {
    const timer = setTimeout(() => setEnded(request), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [request]);

  if (ended === request) return null;
  return <View testID="spotlight" style={[styles.ring, { borderColor: chosen }]} />;
}

const styles = StyleSheet.create({
  ring: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.card,
    borderWidth: 3,
    pointerEvents: 'none',
  },
});
