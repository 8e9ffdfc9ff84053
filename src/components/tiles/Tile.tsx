import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isWritable, type Accessory, type LiveAccessory } from '../../domain/accessory';
import { useAccessory } from '../../hooks/useAccessories';
import { useRoom, useRoomActions } from '../../hooks/useRooms';
import { GREYED_COLOR } from '../../theme/colors';
import { space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { IconWell } from '../common/IconWell';
import { Surface } from '../common/Surface';
import { BlindTile } from './BlindTile';
import { CameraTile } from './CameraTile';
import { FanTile } from './FanTile';
import { LightTile } from './LightTile';
import { SquareTile } from './SquareTile';
import { ThermostatTile } from './ThermostatTile';

interface Placement {
  width: number;
  showRoom?: boolean;
}

export function isWideTile(accessory: Accessory): boolean {
  const { kind } = accessory;
  if (kind === 'fan') return isWritable(accessory, 'fanSpeed');
  return kind === 'thermostat' || kind === 'blind' || kind === 'camera';
}

function TileOfKind({
  accessory,
  width,
  showRoom,
}: Placement & { accessory: LiveAccessory }): ReactNode {
  const room = useRoom(accessory.roomId);
  const { reveal } = useRoomActions();
  const tile = { accessory, width, roomName: showRoom ? room?.name : undefined };
  if (room?.locked)
    return <SquareTile {...tile} locked onPress={() => reveal(room.id, accessory.id)} />;

  switch (accessory.kind) {
    case 'light':
      return <LightTile {...tile} />;
    case 'thermostat':
      return <ThermostatTile {...tile} />;
    case 'fan':
      return isWideTile(accessory) ? <FanTile {...tile} /> : <SquareTile {...tile} />;
    case 'blind':
      return <BlindTile {...tile} />;
    case 'camera':
      return <CameraTile {...tile} />;
    default:
      return <SquareTile {...tile} />;
  }
}

function BrokenTile({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Surface accessible style={styles.broken}>
      <IconWell icon="warning-outline" color={GREYED_COLOR} />
      <AppText variant="label" numberOfLines={2}>
        {name}
      </AppText>
      <AppText variant="detail" quiet>
        {t('fault.tile')}
      </AppText>
    </Surface>
  );
}

/** One accessory, live. It redraws for no other, and a fault in it stops at its edge. */
export function Tile({ id, width, showRoom }: Placement & { id: string }): ReactNode {
  const accessory = useAccessory(id);
  if (!accessory) return null;
  return (
    <ErrorBoundary fallback={<BrokenTile name={accessory.name} />} resetKeys={[accessory]}>
      <TileOfKind accessory={accessory} width={width} showRoom={showRoom} />
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  broken: { flexGrow: 1, gap: space.xs, padding: space.gap },
});
