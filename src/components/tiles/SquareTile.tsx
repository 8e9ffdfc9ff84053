import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTemperatureUnit } from '../../hooks/useEnvironment';
import { useTone } from '../../hooks/useTheme';
import { stateText } from '../../i18n/status';
import { radius, space } from '../../theme/metrics';
import { IconWell } from '../common/IconWell';
import { Surface } from '../common/Surface';
import { TileButton, type TileButtonProps } from './TileButton';
import { TileMarks, TileText } from './TileParts';
import { useTileLook } from './useTileLook';

interface Props extends TileButtonProps {
  underlay?: ReactNode;
}

/** The one-column tile. As it is, it serves every kind that only switches or only reports. */
export function SquareTile({ underlay, ...button }: Props): ReactNode {
  const { accessory, roomName, locked } = button;
  const { icon, color, solid } = useTileLook(accessory);
  const { pastel } = useTone(color);
  const unit = useTemperatureUnit();

  return (
    <TileButton {...button} style={styles.button}>
      <Surface style={[styles.card, solid && { backgroundColor: pastel }]}>
        {underlay && <View style={styles.underlay}>{underlay}</View>}
        <View style={styles.top}>
          <IconWell icon={icon} color={color} solid={solid} />
          <View style={styles.marks}>
            <TileMarks accessory={accessory} locked={locked} />
          </View>
        </View>
        <TileText accessory={accessory} roomName={roomName} state={stateText(accessory, unit)} />
      </Surface>
    </TileButton>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  card: { flexGrow: 1, gap: space.sm, padding: space.gap },
  underlay: { ...StyleSheet.absoluteFill, borderRadius: radius.card, overflow: 'hidden' },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  marks: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
});
