import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isActive, isWritable, type Accessory } from '../../domain/accessory';
import { groupLevel } from '../../domain/lights';
import { PERCENT } from '../../domain/range';
import { useFigure } from '../../hooks/useAccessories';
import { useStores } from '../../hooks/useApp';
import { useDraft } from '../../hooks/useDraft';
import { useIsConnected } from '../../hooks/useEnvironment';
import { percentText } from '../../i18n/status';
import { kindColor } from '../../theme/colors';
import { space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Surface } from '../common/Surface';
import { Toggle } from '../common/Toggle';
import { ValueSlider } from '../common/ValueSlider';

interface Props {
  lights: Accessory[];
}

/** One switch and dimmer for a room's lights. */
export function RoomLights({ lights: listed }: Props): ReactNode {
  const { t } = useTranslation();
  const { lights } = useStores();
  const isConnected = useIsConnected();
  const ids = listed.map(({ id }) => id);
  const isOn = useFigure(ids, (all) => all.some(isActive));
  const level = useFigure(ids, groupLevel);
  const draft = useDraft((brightness: number) => lights.dimAll(ids, brightness));

  const dims = listed.some((light) => isWritable(light, 'brightness'));
  // Deferred, so that a tapped tile draws first.
  const shown = useDeferredValue(draft.value ?? level);
  const levelText = dims || shown === null ? percentText(shown) : t('state.on');
  const text = shown === 0 ? t('state.off') : levelText;

  return (
    <Surface style={styles.card}>
      <View aria-hidden>
        <AppText variant="label">{t('roomLights.title')}</AppText>
        <AppText variant="detail" quiet>
          {text}
        </AppText>
      </View>
      <View style={styles.controls}>
        <View style={styles.dimmer}>
          {dims && (
            <ValueSlider
              label={t('roomLights.brightness')}
              text={text}
              value={shown}
              range={PERCENT}
              draft={draft}
              track={kindColor('light')}
            />
          )}
        </View>
        <Toggle
          label={t('roomLights.title')}
          value={isOn}
          disabled={!isConnected}
          onChange={(power) => lights.switchAll(ids, power)}
        />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    minHeight: 60,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    alignContent: 'center',
  },
  controls: {
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  dimmer: { flex: 1 },
});
