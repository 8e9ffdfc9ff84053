import type { ShownRoom } from '../../domain/rooms';

/** What each navigation style is given to fill. */
export interface NavigatorArea {
  selected: ShownRoom;
  width: number;
  height: number;
}
