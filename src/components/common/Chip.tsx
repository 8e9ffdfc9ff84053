import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius, size, space } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  chosen?: boolean;
  dimmed?: boolean;
  /** Colours the icon, and fills the chip when it is chosen. */
  tone?: Tone;
}

export function Chip({ label, icon, chosen, dimmed, tone, style, ...touchable }: Props): ReactNode {
  const theme = useTheme();
  const fill = tone?.solid ?? theme.chosen;
  const onFill = tone?.onSolid ?? theme.onChosen;
  const resting = dimmed
    ? { face: theme.inset, text: theme.textQuiet, icon: theme.textQuiet, border: theme.border }
    : { face: theme.card, text: theme.text, icon: tone?.ink ?? theme.text, border: theme.border };
  const colors = chosen ? { face: fill, text: onFill, icon: onFill, border: fill } : resting;

  return (
    <Touchable
      aria-label={label}
      aria-selected={chosen}
      style={[styles.target, style]}
      {...touchable}
    >
      <View style={[styles.pill, { backgroundColor: colors.face, borderColor: colors.border }]}>
        {icon && <Icon name={icon} size={15} color={colors.icon} />}
        <AppText variant="chip" inBar color={colors.text} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { maxWidth: 200 },
});
