import { ACCENTS } from '../domain/accents';
import { KINDS, type Kind } from '../domain/kinds';

/** The same in light and dark. */
export const brand = {
  navy: '#0F2952',
  navyLight: '#1E4A8A',
  night: '#081730',
  amber: ACCENTS.amber,
  teal: ACCENTS.teal,
  red: '#E5484D',
  onNavy: '#FFFFFF',
  onNavyQuiet: '#C3D0E6',
  onNavyAmber: '#FFC35C',
  onNavyRed: '#FFB4AE',
  glass: 'rgba(255, 255, 255, 0.15)',
  glassFaint: 'rgba(255, 255, 255, 0.06)',
  /** Dark enough for white text over a white photo. */
  scrim: 'rgba(8, 23, 48, 0.66)',
} as const;

export const NAVY_GRADIENT = [brand.navy, brand.navyLight] as const;
export const SCENE_COLOR = ACCENTS.violet;
export const GREYED_COLOR = ACCENTS.slate;

export function kindColor(kind: Kind): string {
  return ACCENTS[KINDS[kind].accent];
}

export interface Theme {
  scheme: 'light' | 'dark';
  page: string;
  /** The page colour, with the room showing through. */
  veil: string;
  card: string;
  inset: string;
  border: string;
  track: string;
  text: string;
  textQuiet: string;
  chosen: string;
  onChosen: string;
  button: readonly [string, string];
  toast: string;
  shadow: string;
  raisedShadow: string;
}

export const lightTheme: Theme = {
  scheme: 'light',
  page: '#F4F6FB',
  veil: 'rgba(244, 246, 251, 0.62)',
  card: '#FFFFFF',
  inset: '#EDF1F8',
  border: '#E2E8F0',
  track: '#CBD5E1',
  text: '#0D1B2A',
  textQuiet: '#4A596F',
  chosen: brand.navy,
  onChosen: brand.onNavy,
  button: [brand.navyLight, brand.navy],
  toast: brand.navy,
  shadow: '0 2px 8px rgba(15, 41, 82, 0.08)',
  raisedShadow: '0 4px 14px rgba(15, 41, 82, 0.18)',
};

export const darkTheme: Theme = {
  scheme: 'dark',
  page: '#0D1B2A',
  veil: 'rgba(13, 27, 42, 0.7)',
  card: '#132338',
  inset: '#1C3250',
  border: '#233C5E',
  track: '#3B557A',
  text: '#F4F6FB',
  textQuiet: '#B4C2D6',
  chosen: '#DCE7F8',
  onChosen: brand.navy,
  button: ['#2F69BD', brand.navyLight],
  toast: brand.navyLight,
  shadow: '0 0 0 1px rgba(255, 255, 255, 0.06)',
  raisedShadow: '0 4px 14px rgba(0, 0, 0, 0.45)',
};
