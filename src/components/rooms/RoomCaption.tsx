import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { KIND_ORDER, KINDS } from '../../domain/kinds';
import type { ShownRoom } from '../../domain/rooms';
import { useStores } from '../../hooks/useApp';
import { useTone } from '../../hooks/useTheme';
import { brand } from '../../theme/colors';
import { radius, space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface Props {
  room: ShownRoom;
  cardHeight: number;
}

const SHORT_CARD = 170;
const MOST_KINDS = 7;

/** The foot of a room's card: its name and what it holds, on a scrim. */
export function RoomCaption({ room, cardHeight }: Props): ReactNode {
  const { scrim } = useTone(room.accentColor);
  const showName = useStore(useStores().settings, ({ showRoomNames }) => showRoomNames);
  const isShort = cardHeight < SHORT_CARD;
  const kinds = KIND_ORDER.filter((kind) => room.accessories.some((one) => one.kind === kind));

  return (
    <View>
      <LinearGradient
        colors={scrim}
        style={[styles.fade, { height: Math.min(cardHeight / 4, 96) }]}
      />
      <View style={[styles.caption, isShort && styles.short, { backgroundColor: scrim[1] }]}>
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
        <View style={styles.kinds}>
          <View
            testID="room-accent"
            style={[styles.accent, { backgroundColor: room.accentColor }]}
          />
          {kinds.slice(0, MOST_KINDS).map((kind) => (
            <Icon key={kind} name={`${KINDS[kind].icon}-outline`} size={16} color={brand.onNavy} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: '100%' },
  caption: { gap: 6, padding: space.md, paddingTop: 0 },
  short: { gap: 2, paddingBottom: space.gap },
  kinds: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  accent: { width: 22, height: 6, borderRadius: radius.pill },
});
