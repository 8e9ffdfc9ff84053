interface Grid {
  width: number;
  minColumnWidth: number;
  gap: number;
}

export interface GridCell<Item> {
  item: Item;
  width: number;
}

/** Lays items out in order. A row that the next item doesn't fit stretches, so no holes show. */
export function packRows<Item>(
  items: Item[],
  { width, minColumnWidth, gap }: Grid,
  isWide: (item: Item) => boolean,
): GridCell<Item>[][] {
  const columns = Math.max(1, Math.floor((width + gap) / (minColumnWidth + gap)));
  // Two of three narrow columns are too tight for a name beside its control.
  const wideSpan = columns <= 3 ? columns : 2;
  const spanOf = (item: Item): number => (isWide(item) ? wideSpan : 1);

  const rows: { items: Item[]; used: number }[] = [];
  for (const item of items) {
    const row = rows.at(-1);
    if (row && row.used + spanOf(item) <= columns) {
      row.items.push(item);
      row.used += spanOf(item);
    } else {
      rows.push({ items: [item], used: spanOf(item) });
    }
  }

  return rows.map((row) => {
    const staysShort = row === rows.at(-1) && (row.used <= columns - 2 || !row.items.some(isWide));
    const pitch = (width + gap) / (staysShort ? columns : row.used);
    return row.items.map((item) => ({ item, width: spanOf(item) * pitch - gap }));
  });
}
