import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useApp';
import { sidesOf, type Pane } from '../../hooks/useLayout';
import { useRoomActions, useRooms, useSelectedRoom } from '../../hooks/useRooms';
import { joinParts } from '../../i18n/status';
import { space } from '../../theme/metrics';
import { adjustable } from '../common/voiceActions';
import { Carousel } from './Carousel';
import { SideButtons } from './SideButtons';
import { SpinWheel } from './SpinWheel';

interface Props {
  pane: Pane;
  height: number;
}

/** The navigator in the user's style. To VoiceOver, each is one adjustable element. */
export function RoomNavigator({ pane, height }: Props): ReactNode {
  const { t } = useTranslation();
  const { rooms, settings } = useStores();
  const { reveal } = useRoomActions();
  const list = useRooms();
  const selected = useSelectedRoom();
  const style = useStore(settings, ({ navStyle }) => navStyle);
  if (!selected) return null;

  const { id, name, locked, position } = selected;
  const place = t('reorder.position', { position: position + 1, total: list.length });
  const area = {
    selected,
    width: pane.width - 2 * pane.gutter,
    height: height - space.md - space.gap,
  };

  return (
    <View
      {...adjustable(
        t('rooms.navigator'),
        joinParts([name, locked && t('pro.needed'), place], ', '),
        (direction) => rooms.select(list[position + direction]?.id ?? id),
        [{ name: 'activate', run: () => reveal(id) }],
      )}
      style={[styles.navigator, sidesOf(pane), { height }]}
    >
      {style === 'carousel' && <Carousel {...area} />}
      {style === 'wheel' && <SpinWheel {...area} />}
      {style === 'sideButtons' && <SideButtons {...area} />}
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: { paddingTop: space.md, paddingBottom: space.gap, overflow: 'hidden' },
});
