import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '../../assets/mark.png';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Glow } from '../../components/common/Glow';
import { IconWell } from '../../components/common/IconWell';
import { Surface } from '../../components/common/Surface';
import { ACCENTS } from '../../domain/accents';
import { useStores } from '../../hooks/useApp';
import { sidesOf, useIsLargeText, useWindowPane } from '../../hooks/useLayout';
import { brand, NAVY_GRADIENT } from '../../theme/colors';
import { space } from '../../theme/metrics';

const FEATURES = [
  { name: 'rooms', icon: 'albums', color: ACCENTS.amber },
  { name: 'controls', icon: 'flash', color: ACCENTS.teal },
  { name: 'security', icon: 'shield-checkmark', color: ACCENTS.blue },
  { name: 'privacy', icon: 'phone-portrait', color: ACCENTS.violet },
] as const;

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { discovery } = useStores();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const pane = useWindowPane();
  const isLargeText = useIsLargeText();

  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <LinearGradient
          colors={NAVY_GRADIENT}
          style={[styles.hero, sidesOf(pane), { paddingTop: top + space.screen }]}
        >
          <Glow size={Math.round(height * 0.12)}>
            <Image source={mark} style={StyleSheet.absoluteFill} />
          </Glow>
          <AppText role="heading" variant="hero" inBar color={brand.onNavy}>
            {t('app.name')}
          </AppText>
          <AppText variant="field" color={brand.onNavy} style={styles.centered}>
            {t('onboarding.tagline')}
          </AppText>
        </LinearGradient>
        <View style={[styles.features, sidesOf(pane)]}>
          {FEATURES.map(({ name, icon, color }) => (
            <Surface
              key={name}
              accessible
              style={[styles.feature, isLargeText && styles.fullWidth]}
            >
              <IconWell icon={icon} color={color} size={40} />
              <AppText variant="label">{t(`onboarding.${name}.title`)}</AppText>
              <AppText variant="detail" quiet>
                {t(`onboarding.${name}.text`)}
              </AppText>
            </Surface>
          ))}
        </View>
      </ScrollView>
      <View style={[styles.footer, sidesOf(pane), { paddingBottom: pane.bottom }]}>
        <AppText variant="detail" inBar quiet style={styles.centered}>
          {t('onboarding.need')}
        </AppText>
        <ActionButton label={t('onboarding.allow')} onPress={discovery.find} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    gap: space.xs,
    paddingVertical: space.screen,
  },
  features: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap, paddingVertical: space.md },
  feature: { flexGrow: 1, flexBasis: '40%', gap: 6, padding: 14 },
  fullWidth: { flexBasis: '100%' },
  footer: { gap: space.gap, paddingTop: space.xs },
  centered: { textAlign: 'center' },
});
