import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/common/ActionButton';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Tag } from '../../components/common/Tag';
import { SnapshotAge } from '../../components/tiles/SnapshotAge';
import { useServices } from '../../hooks/useApp';
import { useFeed, useSnapshot } from '../../hooks/useCamera';
import { useIsConnected } from '../../hooks/useEnvironment';
import { sidesOf, useWindowPane } from '../../hooks/useLayout';
import { brand, kindColor } from '../../theme/colors';
import { space } from '../../theme/metrics';

interface Props {
  id: string;
  onRetry: () => void;
}

/** The latest snapshot at once, and the live stream when it comes. */
export function CameraFeed({ id, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const { CameraView } = useServices();
  const pane = useWindowPane();
  const feed = useFeed(id);
  const isLive = feed.status === 'live';
  const snapshot = useSnapshot(id, { paused: isLive });
  const hasFailed = !useIsConnected() || feed.status === 'ended';
  const handle = isLive ? feed.handle : snapshot?.handle;
  const color = kindColor('camera');

  if (!handle && hasFailed) {
    return (
      <EmptyState icon="videocam-off-outline" color={color} title={t('camera.unavailable')}>
        <ActionButton label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    );
  }
  if (!handle) {
    return (
      <EmptyState icon="videocam-outline" color={color} title={t('camera.connecting')}>
        <ActivityIndicator color={color} />
      </EmptyState>
    );
  }

  return (
    <View style={[styles.stage, sidesOf(pane), { paddingBottom: pane.bottom }]}>
      <CameraView handle={handle} style={StyleSheet.absoluteFill} />
      <View style={styles.tags}>
        {isLive && <Tag icon="ellipse" label={t('camera.live')} color={brand.red} />}
        {!isLive && snapshot && <SnapshotAge takenAt={snapshot.takenAt} />}
        {!isLive && !hasFailed && <Tag label={t('camera.connecting')} />}
      </View>
      {hasFailed && (
        <Notice
          icon="videocam-off"
          text={t('camera.noStream')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    justifyContent: 'space-between',
    paddingTop: space.md,
    backgroundColor: brand.night,
  },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
