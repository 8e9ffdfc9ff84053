import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Scene } from '../../domain/home';
import { useIsPinned } from '../../hooks/useAccessories';
import { useServices, useStores } from '../../hooks/useApp';
import { useIsConnected } from '../../hooks/useEnvironment';
import { useTone } from '../../hooks/useTheme';
import { GREYED_COLOR, SCENE_COLOR } from '../../theme/colors';
import { space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { IconWell } from '../common/IconWell';
import { Surface } from '../common/Surface';
import { Touchable, type TouchableProps } from '../common/Touchable';
import { voiceActions } from '../common/voiceActions';

interface Props {
  scene: Scene;
}

/** A tap runs the scene, and a long press pins or unpins it. */
function useSceneButton(scene: Scene): TouchableProps {
  const { t } = useTranslation();
  const { phone } = useServices();
  const { favorites, scenes } = useStores();
  const isPinned = useIsPinned(scene.id);
  const isRunning = useStore(scenes, ({ runningIds }) => runningIds.includes(scene.id));
  const togglePin = (): void => void favorites.toggle(scene);

  return {
    'aria-label': scene.name,
    'aria-busy': isRunning,
    accessibilityHint: t('scene.hint'),
    disabled: !useIsConnected(),
    onPress() {
      phone.haptic('tap');
      void scenes.run(scene);
    },
    onLongPress: togglePin,
    ...voiceActions([{ name: t(isPinned ? 'favorites.unpin' : 'favorites.pin'), run: togglePin }]),
  };
}

export function SceneChip({ scene }: Props): ReactNode {
  const button = useSceneButton(scene);
  const tone = useTone(SCENE_COLOR);
  const restingIcon = useIsPinned(scene.id) ? 'star' : 'sparkles';
  const icon = button['aria-busy'] ? 'hourglass' : restingIcon;
  return <Chip {...button} label={scene.name} icon={icon} tone={tone} dimmed={!!button.disabled} />;
}

export function SceneTile({ scene }: Props): ReactNode {
  const { t } = useTranslation();
  const button = useSceneButton(scene);
  const isRunning = button['aria-busy'];
  return (
    <Touchable {...button} style={styles.button}>
      <Surface style={styles.card}>
        <IconWell
          icon="sparkles"
          color={button.disabled ? GREYED_COLOR : SCENE_COLOR}
          solid={isRunning}
        />
        <View style={styles.text}>
          <AppText variant="small" quiet>
            {t('scene.kind')}
          </AppText>
          <AppText variant="label" numberOfLines={3}>
            {scene.name}
          </AppText>
          <AppText variant="detail" quiet>
            {t(isRunning ? 'scene.running' : 'scene.tapToRun')}
          </AppText>
        </View>
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  card: { flexGrow: 1, gap: space.sm, padding: space.gap },
  text: { gap: 2 },
});
