import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTone } from '../../hooks/useTheme';
import { radius, size as sizes } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  color: string;
  solid?: boolean;
  size?: number;
}

export function IconWell({ icon, color, solid, size }: Props): ReactNode {
  const tone = useTone(color);
  const side = size ?? sizes.well;
  return (
    <View
      style={[
        styles.well,
        { width: side, height: side, borderRadius: (side * radius.well) / sizes.well },
        { backgroundColor: solid ? tone.solid : tone.pastel },
      ]}
    >
      <Icon name={icon} size={side / 2} color={solid ? tone.onSolid : tone.ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center' },
});
