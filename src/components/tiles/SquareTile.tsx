import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTemperatureUnit } from '../../hooks/useEnvironment';
import { useIsLargeText } from '../../hooks/useLayout';
import { useTone } from '../../hooks/useTheme';
import { stateText } from '../../i18n/status';
import { radius, size, space } from '../../theme/metrics';
import { IconWell } from '../common/IconWell';
import { Surface } from '../common/Surface';
import { TileButton, type TileButtonProps } from './TileButton';
import { TileMarks, TileText } from './TileParts';
import { useTileLook } from './useTileLook';

interface Props extends TileButtonProps {
  width: number;
  underlay?: ReactNode;
}

/** The tile of every kind that only switches or only reports. Stretched, it lies flat. */
export function SquareTile({ width, underlay, ...button }: Props): ReactNode {
  const { accessory, roomName, locked } = button;
  const { icon, color, solid } = useTileLook(accessory);
  const { pastel } = useTone(color);
  const isRow = !useIsLargeText() && width >= 2 * size.tileWidth;
  const unit = useTemperatureUnit();

  const text = (
    <TileText accessory={accessory} roomName={roomName} state={stateText(accessory, unit, '\n')} />
  );

  return (
    <TileButton {...button} style={styles.button}>
      <Surface style={[styles.card, solid && { backgroundColor: pastel }]}>
        {underlay && <View style={styles.underlay}>{underlay}</View>}
        <View style={[styles.top, isRow && styles.row]}>
          <IconWell icon={icon} color={color} solid={solid} />
          {isRow && text}
          <View style={styles.marks}>
            <TileMarks accessory={accessory} locked={locked} />
          </View>
        </View>
        {!isRow && text}
      </Surface>
    </TileButton>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  card: { flexGrow: 1, gap: space.sm, padding: space.gap },
  underlay: { ...StyleSheet.absoluteFill, borderRadius: radius.card, overflow: 'hidden' },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  row: { alignItems: 'center', gap: space.gap },
  marks: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
});
