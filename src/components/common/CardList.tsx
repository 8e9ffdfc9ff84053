import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sidesOf, useWindowPane } from '../../hooks/useLayout';
import { space } from '../../theme/metrics';
import { AppText } from './AppText';
import { Surface } from './Surface';

interface Props<Item> {
  sections: { title: string; items: Item[] }[];
  renderItem: (item: Item) => ReactNode;
  empty?: ReactElement;
}

/** Titled sections of one-row cards, kept clear of the keyboard. Empty sections are left out. */
export function CardList<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { sections, renderItem, empty } = props;
  const pane = useWindowPane();
  const rows = sections.flatMap(({ title, items }) => (items.length > 0 ? [title, ...items] : []));

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item: row }) => (
        <View style={[styles.row, sidesOf(pane)]}>
          {typeof row === 'string' ? (
            <AppText role="heading" variant="section" quiet style={styles.title}>
              {row}
            </AppText>
          ) : (
            <Surface style={styles.card}>{renderItem(row)}</Surface>
          )}
        </View>
      )}
      ListEmptyComponent={empty}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: pane.bottom }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.sm },
  title: { paddingTop: space.md },
  card: { padding: space.gap },
});
