import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { sidesOf, type Pane } from '../../hooks/useLayout';
import type { Reorder } from '../../hooks/useReorder';
import { useTheme } from '../../hooks/useTheme';
import { joinParts } from '../../i18n/status';
import { space } from '../../theme/metrics';
import { Icon } from './Icon';
import { IconRow, type IconRowProps } from './IconRow';
import { Surface } from './Surface';
import { voiceActions } from './voiceActions';

export interface ReorderItem extends IconRowProps {
  id: string;
}

interface Props {
  item: ReorderItem;
  index: number;
  count: number;
  height: number;
  titleLines: number;
  pane: Pane;
  drag: Pick<Reorder, 'order' | 'held' | 'panFor'>;
  onMove: (index: number) => void;
}

export function ReorderRow(props: Props): ReactNode {
  const { item, index, count, height, titleLines, pane, drag, onMove } = props;
  const { t } = useTranslation();
  const { textQuiet } = useTheme();
  const { id, trailing, ...row } = item;
  const { order, held, panFor } = drag;

  const place = useAnimatedStyle(() => {
    const lifted = held.get();
    if (lifted?.id === id)
      return { zIndex: 1, transform: [{ translateY: lifted.top }, { scale: 1.03 }] };
    const slot = order.get().indexOf(id);
    const top = withTiming((slot < 0 ? index : slot) * height, { duration: 160 });
    return { zIndex: 0, transform: [{ translateY: top }, { scale: 1 }] };
  });

  return (
    <Animated.View style={[styles.slot, sidesOf(pane), { height }, place]}>
      <Surface style={styles.card}>
        <View
          accessible
          aria-label={joinParts([row.title, row.detail], ', ')}
          aria-valuetext={t('reorder.position', { position: index + 1, total: count })}
          style={styles.label}
          {...voiceActions([
            index > 0 && { name: t('reorder.up'), run: () => onMove(index - 1) },
            index < count - 1 && { name: t('reorder.down'), run: () => onMove(index + 1) },
          ])}
        >
          <IconRow {...row} lines={titleLines} />
        </View>
        {trailing}
        <GestureDetector gesture={panFor(id)}>
          <View testID="reorder-handle" style={styles.handle}>
            <Icon name="reorder-three" size={26} color={textQuiet} />
          </View>
        </GestureDetector>
      </Surface>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', top: 0, left: 0, right: 0, paddingTop: space.sm },
  card: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: space.gap },
  label: { flex: 1 },
  handle: { width: 52, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
