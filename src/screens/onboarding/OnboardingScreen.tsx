import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '../../assets/mark.png';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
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
  const pane = useWindowPane();
  const isLargeText = useIsLargeText();

  return (
    <>
      <View style={{ height: top, backgroundColor: brand.navy }} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <LinearGradient colors={NAVY_GRADIENT} style={[styles.hero, sidesOf(pane)]}>
          <Image source={mark} accessibilityLabel="" style={styles.mark} />
          <AppText role="heading" variant="hero" inBar color={brand.onNavy}>
            {t('app.name')}
          </AppText>
          <AppText variant="field" color={brand.onNavyQuiet}>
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
        <AppText variant="detail" inBar quiet style={styles.need}>
          {t('onboarding.need')}
        </AppText>
        <ActionButton label={t('onboarding.allow')} onPress={discovery.find} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, justifyContent: 'flex-end', gap: space.xs, paddingVertical: space.screen },
  mark: { width: 64, height: 64 },
  features: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap, paddingVertical: space.md },
  feature: { flexGrow: 1, flexBasis: '40%', gap: 6, padding: 14 },
  fullWidth: { flexBasis: '100%' },
  footer: { gap: space.gap, paddingTop: space.xs },
  need: { textAlign: 'center' },
});
