import Color from 'color';
import { brand, type Theme } from './colors';

/** The shades that one colour takes in a theme. */
export interface Tone {
  solid: string;
  onSolid: string;
  /** A lit tile's background. */
  pastel: string;
  /** One step stronger: a lit tile's level. */
  tint: string;
  /** For text and icons on the card, the pastel or the tint. */
  ink: string;
  gradient: readonly [string, string];
}

const READABLE = 4.5;

/** Mixes in just enough of `towards` for the colour to stand out against `other`. */
function readable(color: Color, other: Color, towards: string): Color {
  for (let weight = 0; weight < 1; weight += 0.05) {
    const mixed = Color(color.mix(Color(towards), weight).hex());
    if (mixed.contrast(other) >= READABLE) return mixed;
  }
  return Color(towards);
}

function mixTone(hex: string, theme: Theme): Tone {
  const color = Color(hex);
  const night = Color(brand.night);
  const overCard = (weight: number): string => Color(theme.card).mix(color, weight).hex();
  const takesDarkText = color.contrast(night) >= READABLE;
  const tint = overCard(0.32);
  return {
    solid: takesDarkText ? hex : readable(color, Color(brand.onNavy), brand.night).hex(),
    onSolid: takesDarkText ? brand.night : brand.onNavy,
    pastel: overCard(0.16),
    tint,
    ink: readable(color, Color(tint), theme.scheme === 'dark' ? 'white' : 'black').hex(),
    gradient: [hex, color.rotate(-18).darken(0.22).hex()],
  };
}

const tones = new Map<string, Tone>();

export function toneOf(hex: string, theme: Theme): Tone {
  const key = `${theme.scheme} ${hex}`;
  const tone = tones.get(key) ?? mixTone(hex, theme);
  tones.set(key, tone);
  return tone;
}
