import { t } from '../../i18n';
import type { MappedTile } from './bindings';

function namesakesOf(tile: MappedTile, tiles: MappedTile[]): MappedTile[] {
  return tiles.filter(({ name }) => name === tile.name);
}

/** Names one device's tiles, adding the kind, and then a number, where two would read the same. */
export function withDistinctNames(tiles: MappedTile[], deviceName: string): MappedTile[] {
  return tiles
    .map((tile) => ({ ...tile, name: tile.name || deviceName || t(`kind.${tile.kind}`) }))
    .map((tile, _, all) => {
      if (namesakesOf(tile, all).every(({ kind }) => kind === tile.kind)) return tile;
      const kind = t(`kind.${tile.kind}`);
      return tile.name.endsWith(kind) ? tile : { ...tile, name: `${tile.name} ${kind}` };
    })
    .map((tile, _, all) => {
      const namesakes = namesakesOf(tile, all);
      if (namesakes.length === 1) return tile;
      return { ...tile, name: `${tile.name} ${namesakes.indexOf(tile) + 1}` };
    });
}
