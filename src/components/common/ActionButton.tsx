import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { brand } from '../../theme/colors';
import { radius, space } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  secondary?: boolean;
  busy?: boolean;
}

export function ActionButton({ label, onPress, icon, secondary, busy }: Props): ReactNode {
  const theme = useTheme();
  const color = secondary ? theme.chosen : brand.onNavy;
  return (
    <Touchable aria-label={label} aria-busy={busy} disabled={busy} onPress={onPress}>
      <LinearGradient
        colors={secondary ? [theme.border, theme.border] : theme.button}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.face}
      >
        {busy && <ActivityIndicator color={color} />}
        {!busy && icon && <Icon name={icon} size={18} color={color} />}
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.screen,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
