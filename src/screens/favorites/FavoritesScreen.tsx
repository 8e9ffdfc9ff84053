import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Chip } from '../../components/common/Chip';
import { EmptyList } from '../../components/common/EmptyList';
import { ReorderList } from '../../components/common/ReorderList';
import type { ReorderItem } from '../../components/common/ReorderRow';
import { Screen } from '../../components/common/Screen';
import { TileGrid } from '../../components/tiles/TileGrid';
import type { Accessory } from '../../domain/accessory';
import { indexById } from '../../domain/collections';
import type { Scene } from '../../domain/home';
import { KINDS } from '../../domain/kinds';
import { useStores } from '../../hooks/useApp';
import { useWindowPane } from '../../hooks/useLayout';
import { brand, kindColor, SCENE_COLOR } from '../../theme/colors';

export function FavoritesScreen(): ReactNode {
  const { t } = useTranslation();
  const { favorites, prefs, rooms } = useStores();
  const pane = useWindowPane();
  const pinned = useStore(prefs, (home) => home.favorites);
  const listing = useStore(rooms, (state) => state.listing);
  const roomsById = useStore(rooms, ({ byId }) => byId);
  const [isEditing, setEditing] = useState(false);

  const targets = indexById<Accessory | Scene>(
    listing ? [...listing.accessories, ...listing.scenes] : [],
  );
  const items = pinned.flatMap(({ targetId }) => targets.get(targetId) ?? []);

  function toRow(item: Accessory | Scene): ReorderItem {
    const { id, name: title } = item;
    if (!('kind' in item)) {
      return { id, title, detail: t('scene.kind'), icon: 'sparkles', color: SCENE_COLOR };
    }
    const detail = roomsById.get(item.roomId)?.name;
    return { id, title, detail, icon: KINDS[item.kind].icon, color: kindColor(item.kind) };
  }

  if (items.length === 0) {
    return (
      <Screen title={t('favorites.title')}>
        <EmptyList icon="star-outline" color={brand.amber} title={t('favorites.empty')} />
      </Screen>
    );
  }

  const edit = (
    <Chip
      label={t(isEditing ? 'common.done' : 'common.edit')}
      onPress={() => setEditing(!isEditing)}
    />
  );
  return (
    <Screen title={t('favorites.title')} actions={edit}>
      {isEditing ? (
        <ReorderList items={items.map(toRow)} pane={pane} onReorder={favorites.reorder} />
      ) : (
        <TileGrid showRooms sections={[{ items }]} pane={pane} />
      )}
    </Screen>
  );
}
