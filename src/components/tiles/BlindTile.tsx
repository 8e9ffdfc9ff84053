import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isWritable } from '../../domain/accessory';
import { useControl } from '../../hooks/useControl';
import { useAccessoryDraft } from '../../hooks/useDraft';
import { useIsConnected, useTemperatureUnit } from '../../hooks/useEnvironment';
import { percentText, stateText } from '../../i18n/status';
import { IconButton } from '../common/IconButton';
import { CharacteristicSlider } from './CharacteristicSlider';
import type { TileProps } from './TileButton';
import { useTileLook } from './useTileLook';
import { WideTile } from './WideTile';

export function BlindTile({ accessory, ...placement }: TileProps): ReactNode {
  const { t } = useTranslation();
  const [blind, draft] = useAccessoryDraft(accessory);
  const { set } = useControl(accessory);
  const { color } = useTileLook(blind);
  const unit = useTemperatureUnit();
  const isConnected = useIsConnected();
  const { name } = blind;
  const slider = { accessory: blind, draft, track: color };

  const ends = isWritable(blind, 'targetPosition') && (
    <View style={styles.ends}>
      <IconButton
        icon="chevron-down"
        label={t('blind.close', { name })}
        disabled={!isConnected}
        onPress={() => set({ targetPosition: 0 })}
      />
      <IconButton
        icon="chevron-up"
        label={t('blind.open', { name })}
        disabled={!isConnected}
        onPress={() => set({ targetPosition: 100 })}
      />
    </View>
  );

  return (
    <WideTile accessory={blind} {...placement} state={stateText(blind, unit)} beside={ends}>
      <CharacteristicSlider
        {...slider}
        type="targetPosition"
        label={t('blind.position', { name })}
        format={percentText}
      />
      <CharacteristicSlider
        {...slider}
        type="tilt"
        caption={t('blind.tiltCaption')}
        label={t('blind.tilt', { name })}
        format={(value) => t('unit.degrees', { value })}
      />
    </WideTile>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: 'row' },
});
