import type { ReactNode } from 'react';
import { useRooms } from '../../hooks/useRooms';
import { space } from '../../theme/metrics';
import type { NavigatorArea } from './NavigatorArea';
import { NEIGHBOUR_SCALE, RoomPager } from './RoomPager';

const PEEK = 14;

export function Carousel({ selected, width, height }: NavigatorArea): ReactNode {
  const cardWidth = useRooms().length > 1 ? width - 2 * PEEK : width;
  const pitch = (cardWidth * (1 + NEIGHBOUR_SCALE)) / 2 + space.gap;
  return <RoomPager selected={selected} width={cardWidth} height={height} pitch={pitch} />;
}
