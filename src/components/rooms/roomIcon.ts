import type { IconName } from '../common/Icon';

// HomeKit's rooms have no type, so the name is all there is to go by.
const ICONS: [RegExp, IconName][] = [
  [/bath|shower|toilet|\bwc\b/i, 'water'],
  [/bed|guest/i, 'bed'],
  [/nursery|kid|play/i, 'balloon'],
  [/kitchen|pantry/i, 'restaurant'],
  [/dining|cellar/i, 'wine'],
  [/living|lounge|family|\bden\b|\btv\b/i, 'tv'],
  [/office|study|studio/i, 'laptop'],
  [/library/i, 'book'],
  [/garage|drive/i, 'car'],
  [/garden|yard|patio|porch|deck|balcony|terrace/i, 'leaf'],
  [/hall|entr|foyer|landing|stair/i, 'footsteps'],
  [/laundry|utility|closet/i, 'shirt'],
  [/gym/i, 'barbell'],
  [/basement|attic|workshop|shed/i, 'hammer'],
];

export function roomIcon(name: string): IconName {
  return ICONS.find(([words]) => words.test(name))?.[1] ?? 'home';
}
