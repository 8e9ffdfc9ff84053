import { has, valueOf, type LiveAccessory } from '../../domain/accessory';
import { KINDS } from '../../domain/kinds';
import { lampColorOf } from '../../domain/lights';
import { breachOf, hazardOf } from '../../domain/security';
import { useIsConnected } from '../../hooks/useEnvironment';
import { brand, GREYED_COLOR, kindColor } from '../../theme/colors';
import { lampHex } from '../../theme/lamps';
import type { IconName } from '../common/Icon';

interface TileLook {
  icon: IconName;
  color: string;
  /** On, or in need of attention: a pastel card with a solid well. */
  solid: boolean;
  /** The state is only the last one known. */
  greyed: boolean;
}

const SENSOR_ICONS = [
  ['smoke', 'flame'],
  ['carbonMonoxide', 'cloud'],
  ['leak', 'water'],
  ['contact', 'browsers'],
  ['airQuality', 'leaf'],
  ['currentTemp', 'thermometer'],
  ['motion', 'walk'],
] as const;

function isOn(accessory: LiveAccessory): boolean {
  return (
    valueOf(accessory, 'power') === true ||
    (valueOf(accessory, 'hvacMode') ?? 'off') !== 'off' ||
    (valueOf(accessory, 'position') ?? 0) > 0
  );
}

function iconOf(accessory: LiveAccessory, filled: boolean): IconName {
  const { kind, values } = accessory;
  if (kind === 'lock' && values.lockState !== 'locked') {
    if (values.lockState === 'unlocked') return 'lock-open';
    return values.lockState === 'jammed' ? 'warning' : 'help';
  }
  const sensed = kind === 'sensor' ? SENSOR_ICONS.find(([type]) => has(accessory, type)) : null;
  const icon = sensed?.[1] ?? KINDS[kind].icon;
  return filled ? icon : `${icon}-outline`;
}

export function useTileLook(accessory: LiveAccessory): TileLook {
  const greyed = !useIsConnected() || !accessory.reachable || accessory.checking;
  const isAlarming = !!(hazardOf(accessory) ?? breachOf(accessory));
  const solid = isAlarming || isOn(accessory);
  const icon = iconOf(accessory, solid);
  if (greyed) return { icon, color: GREYED_COLOR, solid: false, greyed };

  const lamp = solid && lampColorOf(accessory);
  const own = lamp ? lampHex(lamp) : kindColor(accessory.kind);
  return { icon, color: isAlarming ? brand.red : own, solid, greyed };
}
