import Color from 'color';
import { ACCENTS } from '../domain/accents';
import { brand, darkTheme, lightTheme, NAVY_GRADIENT } from './colors';
import { lampHex } from './lamps';
import { toneOf } from './tones';

/** The pairs of text and background that fall short of 4.5:1. */
const tooFaint = (texts, backgrounds) =>
  texts.flatMap((text) =>
    backgrounds
      .filter((background) => Color(text).contrast(Color(background)) < 4.5)
      .map((background) => `${text} on ${background}`),
  );

const over = (below, above) => Color(below).mix(Color(above).alpha(1), Color(above).alpha()).hex();

const LAMPS = [
  ...[0, 60, 120, 180, 240, 300].flatMap((hue) =>
    [10, 100].map((saturation) => ({ hue, saturation })),
  ),
  ...[140, 200, 238, 500].map((colorTemp) => ({ colorTemp })),
];
const COLORS = [...Object.values(ACCENTS), brand.red, ...LAMPS.map(lampHex)];

describe.each([lightTheme, darkTheme])('in the $scheme theme', (theme) => {
  test('text reads on the page and on cards', () => {
    expect(
      tooFaint(
        [theme.text, theme.textQuiet, theme.chosen],
        [theme.page, theme.card, theme.inset, theme.border],
      ),
    ).toEqual([]);
  });

  test('text reads on headers and toasts', () => {
    const texts = [brand.onNavy, brand.onNavyQuiet, brand.onNavyAmber, brand.onNavyRed];
    expect(tooFaint(texts, [...NAVY_GRADIENT, theme.toast])).toEqual([]);
  });

  test('text reads on buttons and chosen chips', () => {
    expect([
      ...tooFaint([brand.onNavy], theme.button),
      ...tooFaint([theme.onChosen], [theme.chosen]),
    ]).toEqual([]);
  });

  test("the panel's title reads over a white photo and a black one", () => {
    expect(
      tooFaint(
        [theme.text],
        ['white', 'black'].map((photo) => over(photo, theme.veil)),
      ),
    ).toEqual([]);
  });

  test.each(COLORS)('text reads on every shade of %s', (color) => {
    const { solid, onSolid, pastel, tint, ink } = toneOf(color, theme);
    expect([
      ...tooFaint([theme.text, ink], [theme.card, pastel, tint]),
      ...tooFaint([onSolid], [solid]),
    ]).toEqual([]);
  });
});

test.each(Object.entries(ACCENTS))("a %s card's text reads over a white photo", (_, accent) => {
  const scrims = [toneOf(accent, lightTheme).scrim[1], brand.scrim];
  expect(
    tooFaint(
      [brand.onNavy],
      scrims.map((scrim) => over('white', scrim)),
    ),
  ).toEqual([]);
});
