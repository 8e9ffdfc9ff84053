import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow } from '../../components/common/IconRow';
import { Section } from '../../components/common/Section';
import { Toggle } from '../../components/common/Toggle';
import { CharacteristicSlider } from '../../components/tiles/CharacteristicSlider';
import { useTileLook } from '../../components/tiles/useTileLook';
import { isWritable, valueOf, type LiveAccessory } from '../../domain/accessory';
import { toKelvin } from '../../domain/lights';
import { useControl } from '../../hooks/useControl';
import { useAccessoryDraft } from '../../hooks/useDraft';
import { useIsConnected, useTemperatureUnit } from '../../hooks/useEnvironment';
import { percentText, statusText } from '../../i18n/status';
import { hueTrack, saturationTrack, whiteTrack } from '../../theme/lamps';
import { LightPresets } from './LightPresets';

interface Props {
  accessory: LiveAccessory;
  roomName: string;
}

export function LightControls({ accessory, roomName }: Props): ReactNode {
  const { t } = useTranslation();
  const [light, draft] = useAccessoryDraft(accessory);
  const { set } = useControl(accessory);
  const { icon, color, solid } = useTileLook(light);
  const unit = useTemperatureUnit();
  const isConnected = useIsConnected();
  const whites = isWritable(light, 'colorTemp') && light.characteristics.colorTemp?.range;
  const hasColor = isWritable(light, 'hue');

  const slider = (type: 'brightness' | 'colorTemp' | 'hue' | 'saturation') =>
    ({
      accessory: light,
      draft,
      type,
      label: t(`light.${type}`),
      caption: t(`light.${type}`),
    }) as const;

  return (
    <>
      <Section title={t('kind.light')}>
        <IconRow
          icon={icon}
          color={color}
          solid={solid}
          title={statusText(light, unit)}
          detail={roomName}
          trailing={
            <Toggle
              label={t('light.power')}
              value={valueOf(light, 'power') === true}
              disabled={!isConnected}
              onChange={(power) => set({ power })}
            />
          }
        />
        {isWritable(light, 'brightness') && (
          <CharacteristicSlider {...slider('brightness')} format={percentText} track={color} />
        )}
      </Section>
      {whites && (
        <Section title={t('light.whites')}>
          <LightPresets light={light} group="whites" />
          <CharacteristicSlider
            {...slider('colorTemp')}
            format={(mireds) => t('unit.kelvin', { value: toKelvin(mireds) })}
            track={whiteTrack(whites)}
          />
        </Section>
      )}
      {!whites && hasColor && isWritable(light, 'saturation') && (
        <Section title={t('light.whites')}>
          <LightPresets light={light} group="mixedWhites" />
        </Section>
      )}
      {hasColor && (
        <Section title={t('light.colors')}>
          <LightPresets light={light} group="colors" />
          <CharacteristicSlider
            {...slider('hue')}
            format={(hue) => t('unit.degrees', { value: Math.round(hue) })}
            track={hueTrack()}
          />
          {isWritable(light, 'saturation') && (
            <CharacteristicSlider
              {...slider('saturation')}
              format={percentText}
              track={saturationTrack(valueOf(light, 'hue') ?? 0)}
            />
          )}
        </Section>
      )}
    </>
  );
}
