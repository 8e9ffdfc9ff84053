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
  /** From clear to dark enough for white text over a white photo. */
  scrim: readonly [string, string];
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
  const isDark = theme.scheme === 'dark';
  const isBright = color.luminosity() > 0.3;
  // Mixed into navy, warm colours turn grey, so the dark washes keep their own hue.
  const wash = (weight: number): string =>
    isDark
      ? color
          .chroma(Math.min(color.chroma(), 12 + weight * 55))
          .l(12 + weight * 58)
          .hex()
      : Color(theme.card).mix(color, weight).hex();
  const tint = wash(0.32);
  const shade = color.rotate(-14).lightness(11);
  return {
    solid: isBright ? hex : readable(color, Color(brand.onNavy), 'black').hex(),
    onSolid: isBright ? brand.night : brand.onNavy,
    pastel: wash(0.16),
    tint,
    ink: readable(color, Color(tint), isDark ? 'white' : 'black').hex(),
    gradient: [hex, color.rotate(-14).darken(0.22).hex()],
    scrim: [shade.alpha(0).hexa(), shade.alpha(0.68).hexa()],
  };
}

const tones = new Map<string, Tone>();

export function toneOf(hex: string, theme: Theme): Tone {
  const key = `${theme.scheme} ${hex}`;
  const tone = tones.get(key) ?? mixTone(hex, theme);
  tones.set(key, tone);
  return tone;
}
