import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useLayout';
import { useTone } from '../../hooks/useTheme';
import { space } from '../../theme/metrics';
import { IconWell } from '../common/IconWell';
import { Surface } from '../common/Surface';
import { TileButton, type TileProps } from './TileButton';
import { TileMarks, TileText } from './TileParts';
import { useTileLook } from './useTileLook';

interface Props extends TileProps {
  state: string;
  /** The main control, next to the name while there is room for it. */
  beside?: ReactNode;
  children?: ReactNode;
}

const ROW_WIDTH = 320;

/** The two-column tile, for kinds with controls of their own. */
export function WideTile({
  accessory,
  roomName,
  width,
  state,
  beside,
  children,
}: Props): ReactNode {
  const { icon, color, solid } = useTileLook(accessory);
  const { pastel } = useTone(color);
  const isRow = !useIsLargeText() && width >= ROW_WIDTH;

  return (
    <Surface style={[styles.card, solid && { backgroundColor: pastel }]}>
      <View style={[styles.top, isRow && styles.row]}>
        <TileButton accessory={accessory} roomName={roomName} style={[styles.row, styles.head]}>
          <IconWell icon={icon} color={color} solid={solid} />
          <TileText accessory={accessory} roomName={roomName} state={state}>
            <TileMarks accessory={accessory} />
          </TileText>
        </TileButton>
        {beside}
      </View>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: space.xs, padding: space.gap },
  top: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  head: { flexGrow: 1, flexShrink: 1, gap: space.gap },
});
