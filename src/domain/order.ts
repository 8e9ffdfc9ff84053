import type { Accessory } from './accessory';
import { KIND_ORDER } from './kinds';
import type { TilePrefs } from './prefs';

const collator = new Intl.Collator(undefined, { numeric: true });

/** Sorts the items that `ids` names into that order. The others follow as they were. */
export function inOrder<Item>(items: Item[], ids: string[], idOf: (item: Item) => string): Item[] {
  const positions = new Map(ids.map((id, index) => [id, index]));
  const positionOf = (item: Item): number => positions.get(idOf(item)) ?? ids.length;
  return [...items].sort((a, b) => positionOf(a) - positionOf(b));
}

/** A room's tiles in the user's order, with new ones after them by kind and name. */
export function inTileOrder<Item extends Accessory>(
  accessories: Item[],
  tiles: TilePrefs[],
): Item[] {
  const byDefault = [...accessories].sort(
    (a, b) =>
      KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind) || collator.compare(a.name, b.name),
  );
  return inOrder(
    byDefault,
    tiles.map((tile) => tile.accessoryId),
    (accessory) => accessory.id,
  );
}
