import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Accessory } from '../../domain/accessory';
import { packRows, type GridCell } from '../../domain/grid';
import type { Scene } from '../../domain/home';
import { useStores } from '../../hooks/useApp';
import { sidesOf, useTextScale, type Pane } from '../../hooks/useLayout';
import { size, space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { SceneTile } from './Scenes';
import { Spotlight } from './Spotlight';
import { isWideTile, Tile } from './Tile';

type Item = Accessory | Scene;
type Row = { key: string; title: string } | { key: string; cells: GridCell<Item>[] };

interface Props {
  sections: { title?: string; items: Item[] }[];
  pane: Pane;
  showRooms?: boolean;
  spotlight?: { accessoryId: string } | null;
  header?: ReactElement;
}

/** Live tiles in as many columns as fit the pane and the text size. */
export function TileGrid({ sections, pane, showRooms, spotlight, header }: Props): ReactNode {
  const textScale = useTextScale();
  const rooms = useStore(useStores().rooms, ({ byId }) => byId);
  const list = useRef<FlashListRef<Row>>(null);
  const [isLaidOut, setLaidOut] = useState(false);

  const grid = {
    width: pane.width - 2 * pane.gutter,
    minColumnWidth: size.tileWidth * textScale,
    gap: space.gap,
  };
  const isWide = (item: Item): boolean =>
    'kind' in item && isWideTile(item) && !rooms.get(item.roomId)?.locked;
  const rows = sections.flatMap(({ title, items }): Row[] => [
    ...(title && items[0] ? [{ key: `above ${items[0].id}`, title }] : []),
    ...packRows(items, grid, isWide).map((cells) => ({ key: cells[0]?.item.id ?? '', cells })),
  ]);
  const spotlitRow = rows.findIndex(
    (row) => 'cells' in row && row.cells.some(({ item }) => item.id === spotlight?.accessoryId),
  );

  useEffect(() => {
    if (!isLaidOut || spotlitRow < 0) return;
    void list.current?.scrollToIndex({ index: spotlitRow, viewPosition: 0.3 });
  }, [isLaidOut, spotlight, spotlitRow]);

  function renderRow({ item: row }: { item: Row }): ReactElement {
    if ('title' in row) {
      return (
        <AppText role="heading" variant="section" quiet style={[styles.title, sidesOf(pane)]}>
          {row.title}
        </AppText>
      );
    }
    return (
      <View testID="tile-row" style={[styles.row, sidesOf(pane)]}>
        {row.cells.map(({ item, width }) => (
          // Keyed, so that a recycled row never hands one tile's draft to another.
          <View key={item.id} testID={`cell ${item.id}`} style={{ width }}>
            {'kind' in item ? (
              <Tile id={item.id} width={width} showRoom={showRooms} />
            ) : (
              <SceneTile scene={item} />
            )}
            {item.id === spotlight?.accessoryId && <Spotlight request={spotlight} />}
          </View>
        ))}
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => ('title' in row ? 'title' : 'tiles')}
      renderItem={renderRow}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingTop: header ? 0 : space.md, paddingBottom: pane.bottom }}
      onLoad={() => setLaidOut(true)}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: space.sm },
  row: { flexDirection: 'row', gap: space.gap, paddingBottom: space.gap },
});
