import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { levelOf, valueOf, type Change, type LiveAccessory } from '../../domain/accessory';
import type { Draft } from '../../hooks/useDraft';
import { UNKNOWN } from '../../i18n/status';
import { AppText } from '../common/AppText';
import { ValueSlider, type ValueSliderProps } from '../common/ValueSlider';

interface Props extends Pick<ValueSliderProps, 'label' | 'track'> {
  accessory: LiveAccessory;
  type: 'brightness' | 'fanSpeed' | 'hue' | 'saturation' | 'colorTemp' | 'targetPosition' | 'tilt';
  draft: Draft<Change>;
  format: (value: number) => string;
  /** Shown with the value above the track. */
  caption?: string;
}

/** A slider for one of an accessory's values, or nothing if the accessory can't set it. */
export function CharacteristicSlider(props: Props): ReactNode {
  const { accessory, type, draft, format, caption, ...slider } = props;
  const characteristic = accessory.characteristics[type];
  if (!characteristic?.writable || !characteristic.range) return null;
  const isLevel = type === 'brightness' || type === 'fanSpeed';
  const value = isLevel ? levelOf(accessory, type) : valueOf(accessory, type);
  const text = value === null ? UNKNOWN : format(value);

  return (
    <View>
      {!!caption && (
        <View aria-hidden style={styles.caption}>
          <AppText variant="detail" quiet>
            {caption}
          </AppText>
          <AppText variant="label">{text}</AppText>
        </View>
      )}
      <ValueSlider
        {...slider}
        text={text}
        value={value}
        range={characteristic.range}
        draft={{
          value: draft.value?.[type] ?? null,
          drag: (next) => draft.drag({ [type]: next }),
          step: (next) => draft.step({ [type]: next }),
          release: draft.release,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
