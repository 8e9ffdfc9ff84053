import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon, type IconName } from '../../components/common/Icon';
import { IconRow } from '../../components/common/IconRow';
import { IconWell } from '../../components/common/IconWell';
import { Page } from '../../components/common/Page';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { brand, kindColor, NAVY_GRADIENT, SCENE_COLOR } from '../../theme/colors';
import { radius, space } from '../../theme/metrics';
import { WIDGET_KINDS, type WidgetKind } from '../../widgets/snapshot';

const STEPS = [
  { step: 'hold', icon: 'finger-print' },
  { step: 'add', icon: 'add' },
  { step: 'choose', icon: 'resize' },
] as const;

const LOOKS: Record<WidgetKind, { icon: IconName; rowIcon: IconName; color: string }> = {
  Favorites: { icon: 'star', rowIcon: 'bulb', color: kindColor('light') },
  Scenes: { icon: 'sparkles', rowIcon: 'sparkles', color: SCENE_COLOR },
  Locks: { icon: 'key', rowIcon: 'key', color: kindColor('lock') },
  GarageDoors: { icon: 'car', rowIcon: 'car', color: kindColor('garage') },
};

/** A sketch with bars for text, so that nobody takes it for the state of their own door. */
function WidgetPicture({ kind }: { kind: WidgetKind }): ReactNode {
  const { t } = useTranslation();
  const { icon, rowIcon, color } = LOOKS[kind];
  return (
    <LinearGradient aria-hidden colors={NAVY_GRADIENT} style={styles.picture}>
      <View style={styles.row}>
        <Icon name={icon} size={12} color={brand.amber} />
        <AppText variant="small" allowFontScaling={false} color={brand.onNavy}>
          {t(`widgets.${kind}.title`)}
        </AppText>
      </View>
      {[60, 46].map((width) => (
        <View key={width} style={styles.row}>
          <IconWell icon={rowIcon} color={color} solid size={30} />
          <View style={styles.bars}>
            <View style={[styles.bar, { width }]} />
            <View style={[styles.bar, styles.quietBar]} />
          </View>
        </View>
      ))}
    </LinearGradient>
  );
}

export function WidgetGuideScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('widgetGuide.title')}>
      <Page>
        <Section title={t('widgetGuide.steps')}>
          {STEPS.map(({ step, icon }) => (
            <IconRow
              key={step}
              icon={icon}
              color={brand.teal}
              title={t(`widgetGuide.${step}.title`)}
              detail={t(`widgetGuide.${step}.text`)}
            />
          ))}
        </Section>
        <Section title={t('widgetGuide.kinds')}>
          {WIDGET_KINDS.map((kind) => (
            <View key={kind} accessible style={styles.widget}>
              <WidgetPicture kind={kind} />
              <View style={styles.about}>
                <AppText variant="label">{t(`widgets.${kind}.title`)}</AppText>
                <AppText variant="detail" quiet>
                  {t(`widgets.${kind}.about`)}
                </AppText>
              </View>
            </View>
          ))}
        </Section>
        <AppText variant="detail" quiet>
          {t('widgetGuide.age')}
        </AppText>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  widget: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  about: { flexGrow: 1, flexBasis: 140, gap: space.xs },
  picture: { width: 128, height: 128, gap: 10, padding: space.gap, borderRadius: radius.large },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  bars: { gap: 5 },
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: brand.onNavy },
  quietBar: { width: 32, opacity: 0.45 },
});
