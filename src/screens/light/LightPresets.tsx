import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { AppText } from '../../components/common/AppText';
import { Swatch } from '../../components/common/Swatch';
import type { LiveAccessory } from '../../domain/accessory';
import { planChange } from '../../domain/changes';
import { lampColorOf } from '../../domain/lights';
import { useControl } from '../../hooks/useControl';
import { useIsConnected } from '../../hooks/useEnvironment';
import { space } from '../../theme/metrics';
import { lampHex } from '../../theme/lamps';

const PRESETS = {
  whites: [
    { name: 'candle', lamp: { colorTemp: 454 } },
    { name: 'warm', lamp: { colorTemp: 370 } },
    { name: 'neutral', lamp: { colorTemp: 250 } },
    { name: 'cool', lamp: { colorTemp: 182 } },
    { name: 'daylight', lamp: { colorTemp: 154 } },
  ],
  colors: [
    { name: 'red', lamp: { hue: 0, saturation: 100 } },
    { name: 'orange', lamp: { hue: 30, saturation: 100 } },
    { name: 'green', lamp: { hue: 120, saturation: 100 } },
    { name: 'blue', lamp: { hue: 220, saturation: 100 } },
    { name: 'purple', lamp: { hue: 275, saturation: 100 } },
    { name: 'pink', lamp: { hue: 325, saturation: 70 } },
  ],
  /** For a colour lamp that has no white channel. */
  mixedWhites: [
    { name: 'candle', lamp: { hue: 30, saturation: 75 } },
    { name: 'warm', lamp: { hue: 34, saturation: 50 } },
    { name: 'neutral', lamp: { hue: 40, saturation: 20 } },
    { name: 'daylight', lamp: { hue: 210, saturation: 5 } },
  ],
} as const;

interface Props {
  light: LiveAccessory;
  group: keyof typeof PRESETS;
}

export function LightPresets({ light, group }: Props): ReactNode {
  const { t } = useTranslation();
  const { set } = useControl(light);
  const isConnected = useIsConnected();

  return (
    <View style={styles.presets}>
      {PRESETS[group].map(({ name, lamp }) => (
        <Swatch
          key={name}
          color={lampHex(lamp)}
          chosen={shallow(planChange(light, lamp), lampColorOf(light))}
          aria-label={t(`light.preset.${name}`)}
          disabled={!isConnected}
          onPress={() => set(lamp)}
          style={styles.preset}
        >
          <AppText variant="small" inBar quiet>
            {t(`light.preset.${name}`)}
          </AppText>
        </Swatch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  preset: { flexGrow: 1 },
});
