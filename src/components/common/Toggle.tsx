import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { useServices } from '../../hooks/useApp';
import { useTheme } from '../../hooks/useTheme';
import { brand } from '../../theme/colors';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: Props): ReactNode {
  const { phone } = useServices();
  const { track } = useTheme();
  return (
    // A bare switch aligns itself to the top of its row.
    <View>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        trackColor={{ true: brand.teal, false: track }}
        onValueChange={(next) => {
          phone.haptic('tap');
          onChange(next);
        }}
      />
    </View>
  );
}
