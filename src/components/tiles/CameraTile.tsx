import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useApp';
import { useSnapshot } from '../../hooks/useCamera';
import { joinParts } from '../../i18n/status';
import type { Navigation } from '../../navigation/routes';
import { brand } from '../../theme/colors';
import { radius, space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Tag } from '../common/Tag';
import { SnapshotAge } from './SnapshotAge';
import { TileButton, type TileProps } from './TileButton';
import { TileMarks } from './TileParts';

export function CameraTile({ accessory, roomName, width }: TileProps): ReactNode {
  const { t } = useTranslation();
  const { CameraView } = useServices();
  const navigation = useNavigation<Navigation>();
  const snapshot = useSnapshot(accessory.id);

  return (
    <TileButton
      accessory={accessory}
      roomName={roomName}
      onPress={() => navigation.navigate('Camera', { accessoryId: accessory.id })}
      style={[styles.tile, { minHeight: Math.min((width * 9) / 16, 260) }]}
    >
      {snapshot && <CameraView handle={snapshot.handle} style={StyleSheet.absoluteFill} />}
      <View style={[styles.row, styles.marks]}>
        {snapshot ? (
          <SnapshotAge takenAt={snapshot.takenAt} />
        ) : (
          <Tag label={t('camera.noPicture')} />
        )}
        <TileMarks accessory={accessory} onPicture />
      </View>
      <View style={[styles.row, styles.caption]}>
        <Icon name="videocam" size={18} color={brand.onNavy} />
        <AppText variant="label" color={brand.onNavy} numberOfLines={3} style={styles.name}>
          {joinParts([accessory.name, roomName])}
        </AppText>
      </View>
    </TileButton>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    borderRadius: radius.card,
    backgroundColor: brand.navy,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.gap },
  marks: { flexWrap: 'wrap' },
  caption: { backgroundColor: brand.scrim },
  name: { flex: 1 },
});
