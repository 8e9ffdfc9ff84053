import type { WidgetSnapshot } from '../../widgets/snapshot';

export interface Widgets {
  /** Writes one widget's snapshot to the app group, and has iOS redraw it. */
  publish: (snapshot: WidgetSnapshot) => void;
}
