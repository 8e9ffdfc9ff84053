/** The twelve room colours, in the order that new rooms take them. Rooms store the hex value. */
export const ACCENTS = {
  amber: '#F5A623',
  indigo: '#6366F1',
  green: '#27AE60',
  coral: '#FF6B5E',
  sky: '#38B6F0',
  violet: '#9B5DE5',
  teal: '#00D4AA',
  rose: '#F0609E',
  blue: '#2F74E0',
  lime: '#9BC53D',
  clay: '#C2703D',
  slate: '#6B7F99',
} as const;

export type AccentName = keyof typeof ACCENTS;

export const ACCENT_NAMES = Object.keys(ACCENTS) as AccentName[];

/** The first unused colour or, once all are taken, the least used one. */
export function nextAccent(used: string[]): string {
  const uses = (color: string): number => used.filter((other) => other === color).length;
  return Object.values<string>(ACCENTS).reduce((best, color) =>
    uses(color) < uses(best) ? color : best,
  );
}
