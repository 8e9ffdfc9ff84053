export const FREE_ROOMS = 2;

/** The free limit. Everything else asks a room's `locked`, which comes from here. */
export function isPastFreeLimit(position: number, proUnlocked: boolean): boolean {
  return !proUnlocked && position >= FREE_ROOMS;
}
