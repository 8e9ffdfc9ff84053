import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LiveAccessory } from '../../domain/accessory';
import { useAccessory } from '../../hooks/useAccessories';
import { useTemperatureUnit } from '../../hooks/useEnvironment';
import { useRoom, useRoomActions } from '../../hooks/useRooms';
import { joinParts, stateText, statusText } from '../../i18n/status';
import { LinkRow } from '../common/IconRow';
import { TileMarks } from './TileParts';
import { useTileLook } from './useTileLook';

function Row({ accessory }: { accessory: LiveAccessory }): ReactNode {
  const { t } = useTranslation();
  const { reveal } = useRoomActions();
  const { icon, color, solid } = useTileLook(accessory);
  const room = useRoom(accessory.roomId);
  const unit = useTemperatureUnit();
  const spoken = [accessory.name, room?.name, statusText(accessory, unit)];

  return (
    <LinkRow
      icon={icon}
      color={color}
      solid={solid}
      title={accessory.name}
      detail={joinParts([stateText(accessory, unit), room?.name])}
      label={joinParts([...spoken, room?.locked && t('pro.needed')], ', ')}
      trailing={<TileMarks accessory={accessory} locked={room?.locked} />}
      onPress={() => reveal(accessory.roomId, accessory.id)}
    />
  );
}

/** An accessory's live state as a list row, which leads to its tile. */
export function AccessoryRow({ id }: { id: string }): ReactNode {
  const accessory = useAccessory(id);
  return accessory && <Row accessory={accessory} />;
}
