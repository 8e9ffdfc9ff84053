import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { isWritable, valueOf, type LiveAccessory } from '../../domain/accessory';
import { useIsPinned } from '../../hooks/useAccessories';
import { useStores } from '../../hooks/useApp';
import { useControl } from '../../hooks/useControl';
import { useIsConnected, useTemperatureUnit } from '../../hooks/useEnvironment';
import { joinParts, statusText } from '../../i18n/status';
import { Touchable } from '../common/Touchable';
import { voiceActions, type VoiceActions } from '../common/voiceActions';

export interface TileProps {
  accessory: LiveAccessory;
  /** Given where the tile is shown away from its room. */
  roomName?: string;
  width: number;
}

export interface TileButtonProps extends Omit<TileProps, 'width'> {
  /** By default a tap switches the power, if there is any to switch. */
  onPress?: () => void;
  /** By default a long press pins or unpins. */
  onLongPress?: () => void;
  actions?: VoiceActions;
  /** Its room is past the free limit. */
  locked?: boolean;
}

interface Props extends TileButtonProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The part of a tile that takes the tap and the long press, and reads as one element. */
export function TileButton(props: Props): ReactNode {
  const { accessory, roomName, onPress, onLongPress, actions, locked, style, children } = props;
  const { t } = useTranslation();
  const { favorites } = useStores();
  const { togglePower } = useControl(accessory);
  const unit = useTemperatureUnit();
  const isConnected = useIsConnected();
  const isPinned = useIsPinned(accessory.id);

  const togglePin = (): void => void favorites.toggle(accessory);
  const switches = !onPress && isWritable(accessory, 'power');
  const power = switches ? valueOf(accessory, 'power') : null;
  const label = joinParts(
    [
      accessory.name,
      roomName,
      !isConnected && t('state.lastKnown'),
      statusText(accessory, unit),
      isPinned && t('favorites.mark'),
      locked && t('pro.needed'),
    ],
    ', ',
  );

  return (
    <Touchable
      draggable
      role={power === null ? 'button' : 'switch'}
      aria-checked={power ?? undefined}
      aria-label={label}
      aria-busy={Object.keys(accessory.pending).length > 0}
      onPress={switches && isConnected ? togglePower : onPress}
      onLongPress={onLongPress ?? togglePin}
      style={style}
      {...voiceActions([
        ...(actions ?? []),
        { name: t(isPinned ? 'favorites.unpin' : 'favorites.pin'), run: togglePin },
      ])}
    >
      {children}
    </Touchable>
  );
}
