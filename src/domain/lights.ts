import {
  has,
  isActive,
  isWritable,
  valueOf,
  type CharacteristicType,
  type LiveAccessory,
} from './accessory';
import type { AccessoryChange } from './changes';
import type { TilePrefs } from './prefs';
import type { ShownRoom } from './rooms';

export type LampColor = { hue: number; saturation: number } | { colorTemp: number };

export function toKelvin(mireds: number): number {
  return Math.round(1e6 / mireds / 50) * 50;
}

/** Lamps reset their colour temperature when given a colour, so only the app's own white counts. */
export function colorModeAfter(
  light: LiveAccessory,
  confirmed: CharacteristicType,
): LiveAccessory['colorMode'] {
  if (confirmed === 'hue' || confirmed === 'saturation') return 'color';
  return confirmed === 'colorTemp' && 'colorTemp' in light.pending ? 'white' : light.colorMode;
}

export function lampColorOf(light: LiveAccessory): LampColor | null {
  const hue = valueOf(light, 'hue');
  const saturation = valueOf(light, 'saturation');
  const colorTemp = valueOf(light, 'colorTemp');
  const color = hue !== null && saturation ? { hue, saturation } : null;
  const white = colorTemp !== null ? { colorTemp } : null;

  if ('hue' in light.pending || 'saturation' in light.pending) return color;
  if ('colorTemp' in light.pending || light.colorMode === 'white') return white;
  return color ?? white;
}

/** The room dimmer's level: the mean of the dimmable lights that are on. Null is unknown. */
export function groupLevel(lights: LiveAccessory[]): number | null {
  const lit = lights.filter(isActive);
  if (lit.length === 0) {
    return lights.some((light) => light.reachable && valueOf(light, 'power') === false) ? 0 : null;
  }
  const dimmable = lit.filter((light) => has(light, 'brightness'));
  if (dimmable.length === 0) return 100;
  const levels = dimmable.flatMap((light) => valueOf(light, 'brightness') ?? []);
  if (levels.length === 0) return null;
  return Math.round(levels.reduce((sum, level) => sum + level) / levels.length);
}

export function switchGroup(lights: LiveAccessory[], power: boolean): AccessoryChange[] {
  return lights
    .filter((light) => light.reachable && valueOf(light, 'power') !== power)
    .map(({ id }) => ({ id, change: { power } }));
}

/** Moves the lights that are on, or all of them if none is. Those that can't dim just switch. */
export function dimGroup(lights: LiveAccessory[], brightness: number): AccessoryChange[] {
  const lit = lights.filter(isActive);
  const moved = lit.length > 0 ? lit : lights.filter((light) => light.reachable);
  const canDim = (light: LiveAccessory): boolean => isWritable(light, 'brightness');
  return [
    ...moved.filter(canDim).map(({ id }) => ({ id, change: { brightness } })),
    ...switchGroup(
      moved.filter((light) => !canDim(light)),
      brightness > 0,
    ),
  ];
}

/** The lights that "All lights off" takes: on, not hidden, and in a usable room. */
export function litLights(
  accessories: LiveAccessory[],
  rooms: ShownRoom[],
  tiles: TilePrefs[],
): LiveAccessory[] {
  const usable = new Set(rooms.filter((room) => !room.locked).map((room) => room.id));
  const hidden = new Set(tiles.filter((tile) => tile.hidden).map((tile) => tile.accessoryId));
  return accessories
    .filter((accessory) => accessory.kind === 'light' && isActive(accessory))
    .filter(({ id, roomId }) => usable.has(roomId) && !hidden.has(id));
}
