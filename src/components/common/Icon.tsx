import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size: number;
  color: string;
}

/** Always decoration: whatever holds it carries the label. */
export function Icon(props: Props): ReactNode {
  return <Ionicons aria-hidden {...props} />;
}
