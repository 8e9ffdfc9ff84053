import type { KINDS, Kind } from '../domain/kinds';

// A snapshot is stored as a property list, which has no null: leave a field out instead.

/** These are also the widgets' names in app.json. */
export const WIDGET_KINDS = ['Favorites', 'Scenes', 'Locks', 'GarageDoors'] as const;

export type WidgetKind = (typeof WIDGET_KINDS)[number];

export type WidgetSymbol = (typeof KINDS)[Kind]['symbol'] | 'sparkles' | 'star.fill';

export interface WidgetItem {
  id: string;
  label: string;
  state: string;
  roomName: string;
  url: string;
  symbol: WidgetSymbol;
  color: string;
  /** It is on, or needs attention. */
  highlighted: boolean;
  /** iOS may hide the state while the phone is locked. */
  isPrivate: boolean;
  /** Epoch milliseconds. Absent where there is no state that could go stale. */
  confirmed?: { at: number; staleAt: number };
}

export interface WidgetSnapshot {
  version: 1;
  kind: WidgetKind;
  items: WidgetItem[];
  /** Counts the items that no widget size has room for, too. */
  total: number;
  writtenAt: string;
  url: string;
  symbol: WidgetSymbol;
  labels: { title: string; empty: string; lastSeen: string; ago: string };
}

/** What a snapshot says, apart from when it was said. */
export function contentOf(snapshot: WidgetSnapshot): string {
  const now = Date.parse(snapshot.writtenAt);
  const items = snapshot.items.map(({ confirmed, ...item }) => ({
    ...item,
    isFresh: confirmed && confirmed.staleAt > now,
  }));
  return JSON.stringify({ ...snapshot, items, writtenAt: '' });
}

/** A widget runs no timers, so it gets one entry for now and one for each state going stale. */
export function timelineOf(snapshot: WidgetSnapshot): { date: Date; props: WidgetSnapshot }[] {
  const now = Date.parse(snapshot.writtenAt);
  const later = snapshot.items
    .flatMap((item) => item.confirmed?.staleAt ?? [])
    .filter((time) => time > now);
  return [...new Set([now, ...later])]
    .sort((a, b) => a - b)
    .map((time) => ({ date: new Date(time), props: snapshot }));
}
