import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../hooks/useApp';
import { useTone } from '../../hooks/useTheme';
import { brand } from '../../theme/colors';
import { radius, size, space } from '../../theme/metrics';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  text: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** Something that stays wrong or undecided until the user acts. */
export function Notice({ icon, text, action, style }: Props): ReactNode {
  const { phone } = useServices();
  const tone = useTone(brand.amber);
  useEffect(() => {
    phone.announce(text);
  }, [phone, text]);

  return (
    <View role="alert" style={[styles.notice, { backgroundColor: tone.tint }, style]}>
      <Icon name={icon} size={20} color={tone.ink} />
      <AppText variant="detail" inBar style={styles.text}>
        {text}
      </AppText>
      {action && <Chip {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  text: { flex: 1, paddingVertical: space.xs },
});
