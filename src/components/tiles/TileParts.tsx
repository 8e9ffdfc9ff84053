import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsPinned } from '../../hooks/useAccessories';
import { useIsConnected } from '../../hooks/useEnvironment';
import { useIsLargeText } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { brand, GREYED_COLOR } from '../../theme/colors';
import { space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Tag } from '../common/Tag';
import type { TileButtonProps, TileProps } from './TileButton';
import { useTileLook } from './useTileLook';

interface TileTextProps extends Omit<TileProps, 'width'> {
  state: string;
  /** Marks that follow the state. */
  children?: ReactNode;
}

export function TileText({ accessory, roomName, state, children }: TileTextProps): ReactNode {
  const { solid, greyed } = useTileLook(accessory);
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.text}>
      {!!roomName && (
        <AppText variant="small" quiet={!solid} numberOfLines={isLargeText ? undefined : 1}>
          {roomName}
        </AppText>
      )}
      <AppText variant="label" quiet={greyed} numberOfLines={isLargeText ? undefined : 2}>
        {accessory.name}
      </AppText>
      <View style={styles.state}>
        <AppText variant="detail" quiet={!solid} style={styles.text}>
          {state}
        </AppText>
        {children}
      </View>
    </View>
  );
}

interface TileMarksProps extends Pick<TileButtonProps, 'accessory' | 'locked'> {
  onPicture?: boolean;
}

export function TileMarks({ accessory, locked, onPicture }: TileMarksProps): ReactNode {
  const { t } = useTranslation();
  const { text } = useTheme();
  const color = onPicture ? brand.onNavy : text;
  const isPinned = useIsPinned(accessory.id);
  const isChecking = useIsConnected() && accessory.checking && accessory.reachable;
  const isWaiting = useDeferredValue(isChecking || Object.keys(accessory.pending).length > 0);
  return (
    <>
      {isWaiting && <ActivityIndicator color={color} style={styles.spinner} />}
      {isPinned && <Icon name="star" size={14} color={color} />}
      {!accessory.reachable && <Tag label={t('state.offline')} color={GREYED_COLOR} />}
      {accessory.values.lowBattery && (
        <Tag icon="battery-dead" label={t('state.low')} color={brand.red} />
      )}
      {locked && <Tag icon="lock-closed" label={t('pro.tag')} color={brand.amber} />}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, gap: 2 },
  state: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  spinner: { width: 16, height: 14, transform: [{ scale: 0.7 }] },
});
