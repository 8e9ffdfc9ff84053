import { useTranslation } from 'react-i18next';
import type { ShownRoom } from '../../domain/rooms';
import { useIsSelected, useRoomActions } from '../../hooks/useRooms';
import { useTone } from '../../hooks/useTheme';
import { joinParts } from '../../i18n/status';
import type { Tone } from '../../theme/tones';
import type { IconName } from '../common/Icon';
import type { TouchableProps } from '../common/Touchable';
import { roomIcon } from './roomIcon';

interface RoomButton {
  isSelected: boolean;
  icon: IconName;
  tone: Tone;
  touchable: TouchableProps;
}

/** What a room's pill, its side button and its stop on the wheel have in common. */
export function useRoomButton(room: ShownRoom): RoomButton {
  const { t } = useTranslation();
  const { choose } = useRoomActions();
  const isSelected = useIsSelected(room.id);
  return {
    isSelected,
    icon: room.locked ? 'lock-closed' : roomIcon(room.name),
    tone: useTone(room.accentColor),
    touchable: {
      'aria-label': joinParts([room.name, room.locked && t('pro.needed')], ', '),
      'aria-selected': isSelected,
      onPress: () => choose(room.id),
    },
  };
}
