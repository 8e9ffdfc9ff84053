import type { ShownRoom } from '../../domain/rooms';
import { t } from '../../i18n';
import { joinParts } from '../../i18n/status';
import type { IconRowProps } from '../common/IconRow';
import { roomIcon } from './roomIcon';

/** How a room reads in a list. */
export function roomRow({ name, accentColor, accessories, locked }: ShownRoom): IconRowProps {
  const controls = t('rooms.controls', { count: accessories.length });
  return {
    icon: roomIcon(name),
    color: accentColor,
    title: name,
    detail: joinParts([controls, locked && t('pro.needed')]),
  };
}
