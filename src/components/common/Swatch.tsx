import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, useTone } from '../../hooks/useTheme';
import { radius, size } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  color: string;
  chosen: boolean;
  icon?: IconName;
  /** Captions under the disc. */
  children?: ReactNode;
}

/** A colour to pick. The chosen one has a ring and a tick. */
export function Swatch({ color, chosen, icon, children, style, ...touchable }: Props): ReactNode {
  const theme = useTheme();
  const { onSolid } = useTone(color);
  const mark = chosen ? 'checkmark' : icon;
  return (
    <Touchable aria-selected={chosen} style={[styles.swatch, style]} {...touchable}>
      <View style={[styles.ring, chosen && { borderColor: theme.chosen }]}>
        <View style={[styles.disc, { backgroundColor: color }]}>
          {mark && <Icon name={mark} size={18} color={onSolid} />}
        </View>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  swatch: { alignItems: 'center' },
  ring: {
    width: size.touch,
    height: size.touch,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
