import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { ShownRoom } from '../../domain/rooms';
import { useRooms, useSelectedRoom } from '../../hooks/useRooms';

type Props = Pick<
  FlashListProps<ShownRoom>,
  'renderItem' | 'horizontal' | 'contentContainerStyle' | 'testID'
>;

/** A scrolling line of all the rooms that keeps the selected one in view. */
export function RoomStrip(props: Props): ReactNode {
  const list = useRef<FlashListRef<ShownRoom>>(null);
  const rooms = useRooms();
  const index = useSelectedRoom()?.position ?? 0;
  const [isLaidOut, setLaidOut] = useState(false);

  useEffect(() => {
    if (isLaidOut) void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  }, [index, isLaidOut]);

  return (
    <FlashList
      ref={list}
      data={rooms}
      keyExtractor={(room) => room.id}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      onLoad={() => setLaidOut(true)}
      {...props}
    />
  );
}
