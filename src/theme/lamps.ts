import Color from 'color';
import { toKelvin, type LampColor } from '../domain/lights';
import { clamp, type Range } from '../domain/range';

type Track = [string, string, ...string[]];

const CANDLE = Color('#FF9A2E');
const NEUTRAL = Color('#F7CE5E');
const COOL = Color('#C5E2FA');
const DAYLIGHT = Color('#8EC5FF');

/** A lamp's light as a colour that still shows on a white card. */
export function lampHex(lamp: LampColor): string {
  if ('hue' in lamp) return Color.hsv(lamp.hue, clamp(lamp.saturation, 35, 72), 92).hex();
  const kelvin = clamp(toKelvin(lamp.colorTemp), 2000, 6500);
  if (kelvin <= 4200) return CANDLE.mix(NEUTRAL, (kelvin - 2000) / 2200).hex();
  if (kelvin <= 5000) return NEUTRAL.mix(COOL, (kelvin - 4200) / 800).hex();
  return COOL.mix(DAYLIGHT, (kelvin - 5000) / 1500).hex();
}

export function whiteTrack({ min, max }: Range): Track {
  const at = (share: number): string => lampHex({ colorTemp: min + (max - min) * share });
  return [at(0), at(0.3), at(1)];
}

export function hueTrack(): Track {
  const at = (hue: number): string => lampHex({ hue, saturation: 100 });
  return [at(0), at(60), at(120), at(180), at(240), at(300), at(359)];
}

export function saturationTrack(hue: number): Track {
  return [Color.hsv(hue, 4, 94).hex(), lampHex({ hue, saturation: 100 })];
}
