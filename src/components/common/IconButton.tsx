import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { brand } from '../../theme/colors';
import { radius, size } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  onNavy?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, onNavy, disabled }: Props): ReactNode {
  const theme = useTheme();
  const surface = { backgroundColor: theme.card, borderColor: theme.border, borderWidth: 1 };
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.target}>
      <View style={[styles.face, onNavy ? styles.glass : surface, disabled && styles.disabled]}>
        <Icon name={icon} size={20} color={onNavy ? brand.onNavy : theme.text} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  face: {
    width: size.headerButton,
    height: size.headerButton,
    borderRadius: radius.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  glass: { backgroundColor: brand.glass },
  disabled: { opacity: 0.4 },
});
