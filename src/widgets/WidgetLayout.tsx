import { HStack, Image, Link, RoundedRectangle, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  privacySensitive,
  widgetURL,
  type ModifierConfig,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { WidgetItem, WidgetSnapshot } from './snapshot';

/**
 * All four widgets. The function is stored as text and run inside the extension, so it can use
 * only its arguments and @expo/ui, not even the theme. The placeholder gets no props.
 */
export function WidgetLayout(
  props: Partial<WidgetSnapshot>,
  environment: WidgetEnvironment,
): JSX.Element {
  'widget';
  const colors = {
    navy: '#0F2952',
    navyLight: '#1E4A8A',
    amber: '#F5A623',
    text: '#FFFFFF',
    quiet: '#C3D0E6',
    well: '#33558C',
  };
  const { items = [], total = 0, labels } = props;
  const columns = environment.widgetFamily === 'systemSmall' ? 1 : 2;
  const rows = environment.widgetFamily === 'systemLarge' ? 5 : 2;
  const shown = items.slice(0, columns * rows);
  const now = (environment.date ?? new Date()).getTime();
  // Infinity does not survive JSON.
  const wide = frame({ maxWidth: 10_000, alignment: 'leading' });

  const line = (size: number, weight: 'heavy' | 'semibold', color: string): ModifierConfig[] => [
    font({ size, weight }),
    foregroundStyle(color),
    lineLimit(1),
    minimumScaleFactor(0.75),
  ];

  const cell = (item: WidgetItem): JSX.Element => {
    const isStale = !!item.confirmed && now >= item.confirmed.staleAt;
    // A lit well would give a private state away while its text is redacted.
    const isLit = item.highlighted && !isStale && !item.isPrivate;
    const freshColor = item.highlighted ? colors.amber : colors.text;
    const state = isStale ? `${labels?.lastSeen} ${item.state}` : item.state;
    return (
      <Link key={item.id} destination={item.url}>
        <HStack spacing={8} modifiers={[wide]}>
          <Image
            systemName={item.symbol}
            size={14}
            color={isLit ? colors.navy : colors.quiet}
            modifiers={[
              frame({ width: 30, height: 30 }),
              background(isLit ? item.color : colors.well),
              cornerRadius(9),
            ]}
          />
          <VStack alignment="leading" spacing={0}>
            <Text modifiers={line(13, 'heavy', isStale ? colors.quiet : colors.text)}>
              {item.label}
            </Text>
            <Text
              modifiers={[
                ...line(12, 'semibold', isStale ? colors.quiet : freshColor),
                privacySensitive(item.isPrivate),
              ]}
            >
              {item.roomName && !isStale ? `${state} · ${item.roomName}` : state}
            </Text>
            {item.confirmed && (
              // Side by side, because the extension drops a Text nested in another.
              <HStack spacing={3}>
                <Text
                  date={new Date(item.confirmed.at)}
                  dateStyle="relative"
                  modifiers={line(11, 'semibold', colors.quiet)}
                />
                <Text modifiers={line(11, 'semibold', colors.quiet)}>{labels?.ago}</Text>
              </HStack>
            )}
          </VStack>
        </HStack>
      </Link>
    );
  };

  const outline = (key: number): JSX.Element => (
    <HStack key={key} spacing={8} modifiers={[wide]}>
      <RoundedRectangle
        cornerRadius={9}
        modifiers={[frame({ width: 30, height: 30 }), foregroundStyle(colors.well)]}
      />
      <RoundedRectangle
        cornerRadius={5}
        modifiers={[frame({ width: 72, height: 10 }), foregroundStyle(colors.well)]}
      />
    </HStack>
  );

  const cells = labels
    ? shown.map(cell)
    : Array.from({ length: columns * rows }, (_, key) => outline(key));

  return (
    <VStack
      alignment="leading"
      spacing={6}
      modifiers={[
        containerBackground(
          {
            type: 'linearGradient',
            colors: [colors.navy, colors.navyLight],
            startPoint: { x: 0, y: 0 },
            endPoint: { x: 1, y: 1 },
          },
          'widget',
        ),
        // iOS 16 has neither container backgrounds nor content margins.
        ...(environment.widgetContentMargins
          ? []
          : [padding({ all: 16 }), background(colors.navy)]),
        widgetURL(props.url ?? 'roomfold://rooms'),
      ]}
    >
      <HStack spacing={6}>
        <Image systemName={props.symbol ?? 'house.fill'} size={12} color={colors.amber} />
        <Text modifiers={line(14, 'heavy', colors.text)}>{labels?.title ?? 'Roomfold'}</Text>
        <Spacer />
        {total > shown.length && (
          <Text modifiers={line(12, 'semibold', colors.quiet)}>{`+${total - shown.length}`}</Text>
        )}
      </HStack>
      {cells.length === 0 && (
        <Text modifiers={[font({ size: 13, weight: 'semibold' }), foregroundStyle(colors.quiet)]}>
          {labels?.empty}
        </Text>
      )}
      {Array.from({ length: Math.ceil(cells.length / columns) }, (_, row) => (
        <HStack key={row} spacing={8} modifiers={[frame({ height: rows > 2 ? 52 : 43 })]}>
          {cells.slice(row * columns, (row + 1) * columns)}
        </HStack>
      ))}
      <Spacer minLength={0} />
    </VStack>
  );
}
