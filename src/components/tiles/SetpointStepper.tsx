import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isWritable, valueOf, type Change, type LiveAccessory } from '../../domain/accessory';
import { planChange } from '../../domain/changes';
import { stepTemperature, type Setpoint } from '../../domain/temperature';
import { useServices } from '../../hooks/useApp';
import type { Draft } from '../../hooks/useDraft';
import { useIsConnected, useTemperatureUnit } from '../../hooks/useEnvironment';
import { temperatureText } from '../../i18n/status';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { adjustable } from '../common/voiceActions';

interface Props {
  thermostat: LiveAccessory;
  type: Setpoint;
  draft: Draft<Change>;
  /** Says which end it is, where there are two. */
  captioned?: boolean;
}

export function SetpointStepper({ thermostat, type, draft, captioned }: Props): ReactNode {
  const { t } = useTranslation();
  const { phone } = useServices();
  const unit = useTemperatureUnit();
  const isConnected = useIsConnected();
  const value = valueOf(thermostat, type);
  const range = thermostat.characteristics[type]?.range;
  const text = temperatureText(value, unit);
  const name = t(`thermostat.${type}.label`, { name: thermostat.name });

  function nextValue(direction: 1 | -1): number | undefined {
    if (value === null || !range || !isConnected) return undefined;
    const next = stepTemperature(value, direction, range, unit);
    return next === null ? undefined : planChange(thermostat, { [type]: next })[type];
  }

  function step(direction: 1 | -1): void {
    const next = nextValue(direction);
    if (next === undefined) return;
    phone.haptic('tick');
    draft.step({ ...draft.value, [type]: next });
  }

  function button(direction: 1 | -1): ReactNode {
    if (!isWritable(thermostat, type)) return null;
    return (
      <IconButton
        icon={direction > 0 ? 'add' : 'remove'}
        label={t(direction > 0 ? 'thermostat.raise' : 'thermostat.lower', { name })}
        disabled={nextValue(direction) === undefined}
        onPress={() => step(direction)}
      />
    );
  }

  return (
    <View style={styles.stepper}>
      {button(-1)}
      <View {...adjustable(name, text, step)} style={styles.value}>
        <AppText variant="figure">{text}</AppText>
        {captioned && <AppText variant="small">{t(`thermostat.${type}.caption`)}</AppText>}
      </View>
      {button(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 52, alignItems: 'center' },
});
