import { isActive, type LiveAccessory } from '../domain/accessory';
import { indexById } from '../domain/collections';
import type { Scene } from '../domain/home';
import { KINDS } from '../domain/kinds';
import { formatLink } from '../domain/links';
import type { Favorite } from '../domain/prefs';
import type { ShownRoom } from '../domain/rooms';
import { breachOf, countsForSecurity, hazardOf, urgencyOf } from '../domain/security';
import type { TemperatureUnit } from '../domain/temperature';
import { t } from '../i18n';
import { stateText, UNKNOWN } from '../i18n/status';
import { kindColor, SCENE_COLOR } from '../theme/colors';
import type { WidgetItem, WidgetKind, WidgetSnapshot, WidgetSymbol } from './snapshot';

interface WidgetSources {
  /** From usable rooms only. */
  accessories: LiveAccessory[];
  scenes: Scene[];
  rooms: Map<string, ShownRoom>;
  favorites: Favorite[];
  linkKey: string | null;
  confirmedAt: (accessoryId: string) => number | undefined;
  isGranted: boolean;
  unit: TemperatureUnit;
}

const MOST_ITEMS = 10;
const FRESH_SECONDS = 15 * 60;

function accessoryItem(live: LiveAccessory, sources: WidgetSources): WidgetItem {
  // A widget can't take a failed write back, so it shows only what the device confirmed.
  const accessory = { ...live, pending: {} };
  const { id, kind } = accessory;
  const item: WidgetItem = {
    id,
    label: accessory.name,
    state: stateText(accessory, sources.unit),
    roomName: sources.rooms.get(accessory.roomId)?.name ?? '',
    url: formatLink({ to: 'control', id }),
    symbol: KINDS[kind].symbol,
    color: kindColor(kind),
    highlighted: false,
    isPrivate: countsForSecurity(accessory),
  };
  if (kind === 'camera' || kind === 'other') return item;

  const at = sources.confirmedAt(id);
  if (at === undefined) return { ...item, state: UNKNOWN };
  // Whole seconds survive the trip through a native date, and let states go stale together.
  const staleAt = accessory.reachable ? (Math.floor(at / 1000) + FRESH_SECONDS) * 1000 : 0;
  const highlighted = isActive(accessory) || !!(hazardOf(accessory) ?? breachOf(accessory));
  return { ...item, highlighted, confirmed: { at, staleAt } };
}

function sceneItem({ id, name }: Scene, { linkKey }: WidgetSources): WidgetItem {
  return {
    id,
    label: name,
    state: t('scene.tapToRun'),
    roomName: '',
    url: formatLink({ to: 'scene', id, key: linkKey }),
    symbol: 'sparkles',
    color: SCENE_COLOR,
    highlighted: false,
    isPrivate: false,
  };
}

export function buildSnapshots(sources: WidgetSources): WidgetSnapshot[] {
  const { accessories, scenes, favorites, rooms, isGranted } = sources;
  const hasLockedRooms = [...rooms.values()].some((room) => room.locked);

  function emptyText(kind: WidgetKind): string {
    if (!isGranted) return t('widgets.noAccess');
    if (hasLockedRooms && kind !== 'Scenes') return t('widgets.noneInFreeRooms');
    return t(`widgets.${kind}.empty`);
  }

  function snapshot(
    kind: WidgetKind,
    symbol: WidgetSymbol,
    to: 'rooms' | 'favorites' | 'security',
    targets: (LiveAccessory | Scene)[],
  ): WidgetSnapshot {
    return {
      version: 1,
      kind,
      items: targets
        .slice(0, MOST_ITEMS)
        .map((target) =>
          'kind' in target ? accessoryItem(target, sources) : sceneItem(target, sources),
        ),
      total: targets.length,
      writtenAt: new Date().toISOString(),
      url: formatLink({ to }),
      symbol,
      labels: {
        title: t(`widgets.${kind}.title`),
        empty: emptyText(kind),
        lastSeen: t('widgets.lastSeen'),
        ago: t('widgets.ago'),
      },
    };
  }

  const targets = indexById<LiveAccessory | Scene>([...accessories, ...scenes]);
  const pinned = favorites.flatMap(({ targetId }) => targets.get(targetId) ?? []);
  const urgentFirst = (kind: 'lock' | 'garage'): LiveAccessory[] =>
    accessories.filter((one) => one.kind === kind).sort((a, b) => urgencyOf(a) - urgencyOf(b));

  return [
    snapshot('Favorites', 'star.fill', 'favorites', pinned),
    snapshot('Scenes', 'sparkles', 'rooms', scenes),
    snapshot('Locks', KINDS.lock.symbol, 'security', urgentFirst('lock')),
    snapshot('GarageDoors', KINDS.garage.symbol, 'security', urgentFirst('garage')),
  ];
}
