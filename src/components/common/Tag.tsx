import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { brand } from '../../theme/colors';
import { radius, space } from '../../theme/metrics';
import { toneOf } from '../../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  icon?: IconName;
  /** Without one it is dark glass, which reads over any picture. */
  color?: string;
}

/** A pill badge. */
export function Tag({ label, icon, color }: Props): ReactNode {
  const theme = useTheme();
  const tone = color ? toneOf(color, theme) : { solid: brand.scrim, onSolid: brand.onNavy };
  return (
    <View style={[styles.tag, { backgroundColor: tone.solid }]}>
      {icon && <Icon name={icon} size={12} color={tone.onSolid} />}
      <AppText variant="small" inBar color={tone.onSolid}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
});
