import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KINDS } from '../../domain/kinds';
import type { ShownRoom } from '../../domain/rooms';
import { useStores } from '../../hooks/useApp';
import type { Pane } from '../../hooks/useLayout';
import { useRoomTiles } from '../../hooks/useRooms';
import { GREYED_COLOR, kindColor } from '../../theme/colors';
import { IconButton } from '../common/IconButton';
import { ReorderList } from '../common/ReorderList';

interface Props {
  room: ShownRoom;
  pane: Pane;
}

/** The panel's Edit mode: reorder a room's controls, and hide or show each. */
export function TileEditor({ room, pane }: Props): ReactNode {
  const { t } = useTranslation();
  const { roomEdits } = useStores();
  const { ordered, hiddenIds } = useRoomTiles(room);
  const ids = ordered.map(({ id }) => id);

  const items = ordered.map(({ id, name, kind }) => {
    const isHidden = hiddenIds.includes(id);
    const toggled = isHidden ? hiddenIds.filter((other) => other !== id) : [...hiddenIds, id];
    return {
      id,
      title: name,
      detail: t(isHidden ? 'panel.hidden' : `kind.${kind}`),
      icon: KINDS[kind].icon,
      color: isHidden ? GREYED_COLOR : kindColor(kind),
      trailing: (
        <IconButton
          icon={isHidden ? 'eye-off' : 'eye-outline'}
          label={t(isHidden ? 'panel.show' : 'panel.hide', { name })}
          onPress={() => roomEdits.arrangeTiles(room, ids, toggled)}
        />
      ),
    };
  });

  return (
    <ReorderList
      items={items}
      pane={pane}
      onReorder={(order) => roomEdits.arrangeTiles(room, order, hiddenIds)}
    />
  );
}
