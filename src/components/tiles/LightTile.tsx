import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { isWritable, levelOf } from '../../domain/accessory';
import { nudge, PERCENT } from '../../domain/range';
import { useServices } from '../../hooks/useApp';
import { useDimDrag } from '../../hooks/useDimDrag';
import { useAccessoryDraft } from '../../hooks/useDraft';
import { useIsConnected } from '../../hooks/useEnvironment';
import { useTone } from '../../hooks/useTheme';
import type { Navigation } from '../../navigation/routes';
import { SquareTile } from './SquareTile';
import type { TileProps } from './TileButton';
import { useTileLook } from './useTileLook';

const ADJUSTMENTS = ['brightness', 'hue', 'saturation', 'colorTemp'] as const;

export function LightTile({ accessory, roomName, width }: TileProps): ReactNode {
  const { t } = useTranslation();
  const { phone } = useServices();
  const navigation = useNavigation<Navigation>();
  const [light, draft] = useAccessoryDraft(accessory);
  const { color, greyed } = useTileLook(light);
  const { tint } = useTone(color);
  const dims = useIsConnected() && isWritable(light, 'brightness');
  const level = levelOf(light, 'brightness') ?? 0;
  const { fill, pan } = useDimDrag({ id: light.id, level, width, enabled: dims, draft });
  const filled = useAnimatedStyle(() => ({ transform: [{ scaleX: fill.get() / 100 }] }));
  const hasSheet = ADJUSTMENTS.some((type) => isWritable(light, type));

  function openSheet(): void {
    phone.haptic('tap');
    navigation.navigate('Light', { accessoryId: light.id });
  }

  function dim(direction: 1 | -1): void {
    const range = light.characteristics.brightness?.range ?? PERCENT;
    draft.step({ brightness: nudge(level, direction, range) });
  }

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.tile}>
        <SquareTile
          accessory={light}
          roomName={roomName}
          width={width}
          onLongPress={hasSheet ? openSheet : undefined}
          actions={[
            dims && { name: t('light.brighter'), run: () => dim(1) },
            dims && { name: t('light.dimmer'), run: () => dim(-1) },
            hasSheet && { name: t('light.adjust'), run: openSheet },
          ]}
          underlay={
            !greyed && <Animated.View style={[styles.fill, { backgroundColor: tint }, filled]} />
          }
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  fill: { flex: 1, transformOrigin: 'left' },
});
