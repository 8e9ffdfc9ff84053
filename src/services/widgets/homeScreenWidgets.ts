import { createWidget } from 'expo-widgets';
import { timelineOf, WIDGET_KINDS } from '../../widgets/snapshot';
import { WidgetLayout } from '../../widgets/WidgetLayout';
import type { Widgets } from './Widgets';

export function createHomeScreenWidgets(): Widgets {
  // Creating a widget stores its layout, which the gallery needs before any snapshot exists.
  const widgets = new Map(WIDGET_KINDS.map((kind) => [kind, createWidget(kind, WidgetLayout)]));
  return {
    publish: (snapshot) => widgets.get(snapshot.kind)?.updateTimeline(timelineOf(snapshot)),
  };
}
