import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';
import { moveTo } from '../../domain/collections';
import { useIsLargeText, useTextScale, type Pane } from '../../hooks/useLayout';
import { useReorder } from '../../hooks/useReorder';
import { ReorderRow, type ReorderItem } from './ReorderRow';

interface Props {
  items: ReorderItem[];
  pane: Pane;
  onReorder: (ids: string[]) => void;
}

const SPARE_ROWS = 8;
const ROW_PADDING = 34;
const LINE_HEIGHT = 18;

/** The one drag list, for rooms, tiles and favorites. Only rows near the screen are mounted. */
export function ReorderList({ items, pane, onReorder }: Props): ReactNode {
  const { height } = useWindowDimensions();
  const [listHeight, setListHeight] = useState(height);
  const titleLines = useIsLargeText() ? 3 : 1;
  const rowHeight = Math.round(ROW_PADDING + (titleLines + 1) * LINE_HEIGHT * useTextScale());
  const viewport = listHeight - pane.bottom;
  const ids = items.map(({ id }) => id);
  const { scroller, onScroll, firstVisible, heldId, ...drag } = useReorder({
    ids,
    rowHeight,
    viewport,
    onReorder,
  });

  const isNear = (index: number): boolean =>
    index >= firstVisible - SPARE_ROWS &&
    index <= firstVisible + listHeight / rowHeight + SPARE_ROWS;

  return (
    <Animated.ScrollView
      ref={scroller}
      onScroll={onScroll}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      contentContainerStyle={{ height: items.length * rowHeight + pane.bottom }}
    >
      {items.map(
        (item, index) =>
          (isNear(index) || item.id === heldId) && (
            <ReorderRow
              key={item.id}
              item={item}
              index={index}
              count={items.length}
              height={rowHeight}
              titleLines={titleLines}
              pane={pane}
              drag={drag}
              onMove={(to) => onReorder(moveTo(ids, item.id, to))}
            />
          ),
      )}
    </Animated.ScrollView>
  );
}
