import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { CardList } from '../../components/common/CardList';
import { EmptyList } from '../../components/common/EmptyList';
import { Icon } from '../../components/common/Icon';
import { Screen } from '../../components/common/Screen';
import { useSecurityHeadline } from '../../components/rooms/useSecurityHeadline';
import { AccessoryRow } from '../../components/tiles/AccessoryRow';
import { needsAttention, securityList, urgencyOf } from '../../domain/security';
import { useAccessoriesBy } from '../../hooks/useAccessories';
import { brand } from '../../theme/colors';
import { space } from '../../theme/metrics';

export function SecurityListScreen(): ReactNode {
  const { t } = useTranslation();
  const { icon, color, texts } = useSecurityHeadline();
  const listed = securityList(useAccessoriesBy(urgencyOf));
  const sections = [
    { title: t('security.attention'), items: listed.filter(needsAttention) },
    { title: t('security.rest'), items: listed.filter((one) => !needsAttention(one)) },
  ];

  const headline = (
    <View style={styles.headline}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="figure" inBar color={brand.onNavy} style={styles.text}>
        {texts.join(', ')}
      </AppText>
    </View>
  );

  return (
    <Screen title={t('security.title')} headerField={headline}>
      {listed.length > 0 ? (
        <CardList sections={sections} renderItem={({ id }) => <AccessoryRow id={id} />} />
      ) : (
        <EmptyList icon="shield-outline" color={brand.teal} title={t('security.empty')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  text: { flex: 1 },
});
