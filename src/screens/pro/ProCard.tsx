import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { IconWell } from '../../components/common/IconWell';
import { Surface } from '../../components/common/Surface';
import { useTone } from '../../hooks/useTheme';
import { brand } from '../../theme/colors';
import { space } from '../../theme/metrics';

const BENEFITS = ['rooms', 'everywhere', 'widgets', 'once'] as const;

export function ProCard({ price }: { price?: string }): ReactNode {
  const { t } = useTranslation();
  const { ink } = useTone(brand.amber);
  return (
    <Surface style={styles.card}>
      <View style={styles.row}>
        <IconWell icon="key" color={brand.amber} solid />
        <View style={styles.text}>
          <AppText variant="title">{t('pro.name')}</AppText>
          <AppText variant="label" color={ink}>
            {price ? t('pro.priceOnce', { price }) : t('pro.oneTime')}
          </AppText>
        </View>
      </View>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.row}>
          <Icon name="checkmark-circle" size={20} color={brand.amber} />
          <AppText variant="body" style={styles.text}>
            {t(`pro.benefit.${benefit}`)}
          </AppText>
        </View>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.gap, padding: space.md, borderWidth: 2, borderColor: brand.amber },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  text: { flex: 1 },
});
