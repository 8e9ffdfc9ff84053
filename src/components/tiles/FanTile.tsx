import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccessoryDraft } from '../../hooks/useDraft';
import { useTemperatureUnit } from '../../hooks/useEnvironment';
import { percentText, stateText } from '../../i18n/status';
import { CharacteristicSlider } from './CharacteristicSlider';
import type { TileProps } from './TileButton';
import { useTileLook } from './useTileLook';
import { WideTile } from './WideTile';

export function FanTile({ accessory, ...placement }: TileProps): ReactNode {
  const { t } = useTranslation();
  const [fan, draft] = useAccessoryDraft(accessory);
  const { color } = useTileLook(fan);
  const unit = useTemperatureUnit();

  return (
    <WideTile
      accessory={fan}
      {...placement}
      state={stateText(fan, unit)}
      beside={
        <View style={styles.speed}>
          <CharacteristicSlider
            accessory={fan}
            type="fanSpeed"
            draft={draft}
            label={t('fan.speed', { name: fan.name })}
            format={percentText}
            track={color}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  speed: { minWidth: '46%' },
});
