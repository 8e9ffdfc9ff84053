import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { type AnimatedProps } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { has } from '../../domain/accessory';
import { KIND_ORDER, KINDS } from '../../domain/kinds';
import type { ShownRoom } from '../../domain/rooms';
import { roomTemperature } from '../../domain/temperature';
import { useFigure } from '../../hooks/useAccessories';
import { useStores } from '../../hooks/useApp';
import { useIsConnected, useTemperatureUnit } from '../../hooks/useEnvironment';
import { useTheme, useTone } from '../../hooks/useTheme';
import { joinParts, temperatureText } from '../../i18n/status';
import { brand } from '../../theme/colors';
import { radius, space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Glow } from '../common/Glow';
import { Icon } from '../common/Icon';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';
import { RoomBackdrop } from './RoomBackdrop';
import { roomIcon } from './roomIcon';

interface Props {
  room: ShownRoom;
  width: number;
  height: number;
  onPress: () => void;
  /** Moves the picture sideways behind the text, by up to `PARALLAX`. */
  drift?: AnimatedProps<ViewProps>['style'];
}

export const PARALLAX = 24;
const SHORT_CARD = 170;
const MOST_KINDS = 7;

export function RoomCard({ room, width, height, onPress, drift }: Props): ReactNode {
  const { t } = useTranslation();
  const { settings, status } = useStores();
  const { raisedShadow } = useTheme();
  const { scrim } = useTone(room.accentColor);
  const unit = useTemperatureUnit();
  const isConnected = useIsConnected();
  const showName = useStore(settings, ({ showRoomNames }) => showRoomNames);
  const count = useStore(status, ({ activeByRoom }) => activeByRoom[room.id] ?? 0);
  const thermometers = room.accessories.filter((accessory) => has(accessory, 'currentTemp'));
  const celsius = useFigure(
    thermometers.map(({ id }) => id),
    roomTemperature,
  );

  const emblemSize = Math.round(Math.min(width, height) * 0.3);
  const isShort = height < SHORT_CARD;
  const active = isConnected && count > 0 && t('rooms.active', { count });
  const temperature = isConnected && celsius !== null && temperatureText(celsius, unit);
  const kinds = KIND_ORDER.filter((kind) => room.accessories.some((one) => one.kind === kind));

  return (
    <Touchable
      draggable
      testID="room-card"
      aria-label={joinParts([room.name, active, temperature, room.locked && t('pro.needed')], ', ')}
      onPress={onPress}
      style={[styles.card, { width, height, boxShadow: raisedShadow }]}
    >
      <View style={styles.face}>
        <Animated.View style={[styles.picture, drift]}>
          <RoomBackdrop room={room}>
            <View style={width > height ? styles.emblemAside : styles.emblemCentred}>
              <Glow size={emblemSize}>
                <Icon name={roomIcon(room.name)} size={emblemSize} color={brand.onNavy} />
              </Glow>
            </View>
          </RoomBackdrop>
        </Animated.View>
        {room.locked && <View style={styles.dimmer} />}
        <View style={[styles.row, styles.tags]}>
          {room.locked && <Tag icon="lock-closed" label={t('pro.tag')} color={brand.amber} />}
          {active && <Tag icon="flash" label={active} />}
          {temperature && <Tag icon="thermometer-outline" label={temperature} />}
        </View>
        <View>
          <LinearGradient
            colors={scrim}
            style={[styles.fade, { height: Math.min(height * 0.25, 96) }]}
          />
          <View
            style={[styles.caption, isShort && styles.shortCaption, { backgroundColor: scrim[1] }]}
          >
            {showName && (
              <AppText
                variant={isShort ? 'figure' : 'display'}
                inBar
                color={brand.onNavy}
                numberOfLines={isShort ? 1 : 2}
              >
                {room.name}
              </AppText>
            )}
            <View style={styles.row}>
              <View
                testID="room-accent"
                style={[styles.accent, { backgroundColor: room.accentColor }]}
              />
              {kinds.slice(0, MOST_KINDS).map((kind) => (
                <Icon
                  key={kind}
                  name={`${KINDS[kind].icon}-outline`}
                  size={16}
                  color={brand.onNavy}
                />
              ))}
            </View>
          </View>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.large },
  face: {
    flex: 1,
    justifyContent: 'space-between',
    borderRadius: radius.large,
    overflow: 'hidden',
  },
  picture: { position: 'absolute', top: 0, bottom: 0, left: -PARALLAX, right: -PARALLAX },
  emblemAside: { position: 'absolute', top: '24%', right: '20%' },
  emblemCentred: { height: '90%', alignItems: 'center', justifyContent: 'center' },
  dimmer: { ...StyleSheet.absoluteFill, backgroundColor: brand.scrim },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  tags: { flexWrap: 'wrap', paddingHorizontal: space.md, paddingTop: space.md },
  fade: { position: 'absolute', left: 0, right: 0, bottom: '100%' },
  caption: { gap: 6, padding: space.md, paddingTop: 0 },
  shortCaption: { gap: 2, paddingBottom: space.gap },
  accent: { width: 22, height: 6, borderRadius: radius.pill },
});
