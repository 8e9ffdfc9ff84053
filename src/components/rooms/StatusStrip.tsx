import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useActiveCount } from '../../hooks/useActiveCount';
import { useStores } from '../../hooks/useApp';
import { useIsConnected } from '../../hooks/useEnvironment';
import { UNKNOWN } from '../../i18n/status';
import type { Navigation } from '../../navigation/routes';
import { brand } from '../../theme/colors';
import { size, space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { useSecurityHeadline } from './useSecurityHeadline';

interface FigureProps {
  icon: IconName;
  color: string;
  value: string;
  label: string;
  /** Takes the label's place on screen. */
  more?: string;
  opens: 'Active' | 'Cameras' | 'Security';
}

function Figure({ icon, color, value, label, more, opens }: FigureProps): ReactNode {
  const navigation = useNavigation<Navigation>();
  return (
    <Touchable
      aria-label={`${label}: ${more ? `${value}, ${more}` : value}`}
      onPress={() => navigation.navigate(opens)}
      style={[styles.figure, opens === 'Security' && styles.security]}
    >
      <View style={styles.value}>
        <Icon name={icon} size={17} color={color} />
        <AppText variant="figure" inBar color={brand.onNavy} style={styles.text}>
          {value}
        </AppText>
      </View>
      <AppText variant="small" inBar color={more ? color : brand.onNavyQuiet} style={styles.text}>
        {more || label}
      </AppText>
    </Touchable>
  );
}

export function StatusStrip(): ReactNode {
  const { t } = useTranslation();
  const { status } = useStores();
  const isConnected = useIsConnected();
  const active = useActiveCount();
  const cameras = useStore(status, (totals) => totals.cameras);
  const { icon, color, texts } = useSecurityHeadline();

  return (
    <View style={styles.strip}>
      <Figure
        icon="flash"
        color={brand.amber}
        value={isConnected ? String(active) : UNKNOWN}
        label={t('active.title')}
        opens="Active"
      />
      <View style={styles.divider} />
      <Figure
        icon="videocam"
        color={brand.teal}
        value={String(cameras)}
        label={t('camera.count', { count: cameras })}
        opens="Cameras"
      />
      <View style={styles.divider} />
      <Figure
        icon={icon}
        color={color}
        value={texts[0] ?? UNKNOWN}
        more={texts.slice(1).join(', ')}
        label={t('security.title')}
        opens="Security"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center' },
  divider: { width: 1, height: 32, backgroundColor: brand.glass },
  figure: {
    flexGrow: 1,
    minWidth: 64,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
  },
  security: { flexShrink: 1, flexBasis: 150 },
  value: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1, textAlign: 'center' },
});
