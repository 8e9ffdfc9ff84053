import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { valueOf } from '../../domain/accessory';
import { setpointsOf } from '../../domain/temperature';
import { useControl } from '../../hooks/useControl';
import { useAccessoryDraft } from '../../hooks/useDraft';
import { useIsConnected, useTemperatureUnit } from '../../hooks/useEnvironment';
import { useTone } from '../../hooks/useTheme';
import { climateParts, joinParts } from '../../i18n/status';
import { space } from '../../theme/metrics';
import { Chip } from '../common/Chip';
import { SetpointStepper } from './SetpointStepper';
import type { TileProps } from './TileButton';
import { useTileLook } from './useTileLook';
import { WideTile } from './WideTile';

export function ThermostatTile({ accessory, ...placement }: TileProps): ReactNode {
  const { t } = useTranslation();
  const [thermostat, draft] = useAccessoryDraft(accessory);
  const { set } = useControl(accessory);
  const { color, greyed } = useTileLook(thermostat);
  const tone = useTone(color);
  const unit = useTemperatureUnit();
  const isConnected = useIsConnected();

  const mode = valueOf(thermostat, 'hvacMode');
  const { hvacMode } = thermostat.characteristics;
  const modes = hvacMode?.writable ? hvacMode.options : undefined;
  const fixedMode = !modes && mode && t(`thermostat.mode.${mode}`);
  const setpoints = setpointsOf(thermostat);
  const isRange = setpoints.length > 1;
  const steppers = setpoints.map((type) => (
    <SetpointStepper
      key={type}
      thermostat={thermostat}
      type={type}
      draft={draft}
      captioned={isRange}
    />
  ));

  return (
    <WideTile
      accessory={thermostat}
      {...placement}
      state={joinParts([fixedMode, ...climateParts(thermostat, unit)], '\n')}
      beside={!isRange && steppers}
    >
      {isRange && <View style={styles.row}>{steppers}</View>}
      {modes && (
        <View style={styles.row}>
          {modes.map((option) => (
            <Chip
              key={option}
              label={t(`thermostat.mode.${option}`)}
              chosen={option === mode}
              tone={greyed ? tone : undefined}
              disabled={!isConnected}
              onPress={() => set({ hvacMode: option })}
              style={styles.mode}
            />
          ))}
        </View>
      )}
    </WideTile>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  mode: { flexGrow: 1 },
});
