import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { type AnimatedProps } from 'react-native-reanimated';
import { has } from '../../domain/accessory';
import type { ShownRoom } from '../../domain/rooms';
import { roomTemperature } from '../../domain/temperature';
import { useFigure } from '../../hooks/useAccessories';
import { useActiveCount } from '../../hooks/useActiveCount';
import { useIsConnected, useTemperatureUnit } from '../../hooks/useEnvironment';
import { useTheme } from '../../hooks/useTheme';
import { joinParts, temperatureText } from '../../i18n/status';
import { brand } from '../../theme/colors';
import { radius, space } from '../../theme/metrics';
import { Glow } from '../common/Glow';
import { Icon } from '../common/Icon';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';
import { RoomBackdrop } from './RoomBackdrop';
import { RoomCaption } from './RoomCaption';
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

export function RoomCard({ room, width, height, onPress, drift }: Props): ReactNode {
  const { t } = useTranslation();
  const { raisedShadow } = useTheme();
  const unit = useTemperatureUnit();
  const isConnected = useIsConnected();
  const count = useActiveCount(room.id);
  const thermometers = room.accessories.filter((accessory) => has(accessory, 'currentTemp'));
  const celsius = useFigure(
    thermometers.map(({ id }) => id),
    roomTemperature,
  );

  const emblemSize = Math.round(Math.min(width, height) * 0.3);
  const active = isConnected && count > 0 && t('rooms.active', { count });
  const temperature = isConnected && celsius !== null && temperatureText(celsius, unit);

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
        <View style={styles.tags}>
          {room.locked && <Tag icon="lock-closed" label={t('pro.tag')} color={brand.amber} />}
          {active && <Tag icon="flash" label={active} />}
          {temperature && <Tag icon="thermometer-outline" label={temperature} />}
        </View>
        <RoomCaption room={room} cardHeight={height} />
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
  emblemAside: { position: 'absolute', top: '17%', right: '17%' },
  emblemCentred: { height: '90%', alignItems: 'center', justifyContent: 'center' },
  dimmer: { ...StyleSheet.absoluteFill, backgroundColor: brand.scrim },
  tags: {
    flexDirection: 'row',
    gap: space.sm,
    flexWrap: 'wrap',
    paddingHorizontal: space.md,
    paddingTop: space.md,
  },
});
