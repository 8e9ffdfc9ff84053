import type { TextStyle } from 'react-native';

export const typography = {
  hero: { fontSize: 40, fontWeight: '800', letterSpacing: -1 },
  display: { fontSize: 26, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 22, fontWeight: '800', letterSpacing: -0.3 },
  figure: { fontSize: 17, fontWeight: '800', fontVariant: ['tabular-nums'] },
  label: { fontSize: 15, fontWeight: '700' },
  field: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 15, fontWeight: '500', lineHeight: 21 },
  chip: { fontSize: 14, fontWeight: '700' },
  detail: { fontSize: 13, fontWeight: '600', fontVariant: ['tabular-nums'] },
  section: { fontSize: 13, fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
  small: { fontSize: 12, fontWeight: '600', fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

/** Text stops growing here, where a long word still fits on one line of a row. */
export const MAX_TEXT_SCALE = 2.2;

/** Bars that can't scroll stop growing here, or they would leave no room for the content. */
export const BAR_TEXT_SCALE = 1.35;

/** From this text scale, rows stack and names wrap in full. */
export const LARGE_TEXT_SCALE = 1.3;
