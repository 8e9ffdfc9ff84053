import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { ACCENTS, type AccentName } from '../../domain/accents';
import { NAV_STYLES, type NavStyle } from '../../domain/settings';
import { useServices, useStores } from '../../hooks/useApp';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme/metrics';

type Shape = [left: number, top: number, width: number, height: number, color: AccentName];

const PICTURES: Record<NavStyle, Shape[]> = {
  carousel: [
    [0, 9, 10, 38, 'indigo'],
    [14, 4, 44, 48, 'amber'],
    [62, 9, 10, 38, 'green'],
  ],
  wheel: [
    [16, 2, 40, 32, 'amber'],
    [0, 29, 11, 11, 'coral'],
    [13, 38, 12, 12, 'indigo'],
    [29, 41, 14, 14, 'amber'],
    [47, 38, 12, 12, 'green'],
    [61, 29, 11, 11, 'sky'],
  ],
  sideButtons: [
    [2, 4, 48, 48, 'amber'],
    [54, 4, 16, 14, 'amber'],
    [57, 21, 13, 14, 'indigo'],
    [57, 38, 13, 14, 'green'],
  ],
};

export function NavStylePicker(): ReactNode {
  const { t } = useTranslation();
  const { phone } = useServices();
  const { settings } = useStores();
  const theme = useTheme();
  const chosen = useStore(settings, ({ navStyle }) => navStyle);

  return (
    <View role="radiogroup" style={styles.options}>
      {NAV_STYLES.map((navStyle) => (
        <Touchable
          key={navStyle}
          role="radio"
          aria-label={t(`settings.navStyle.${navStyle}`)}
          aria-checked={navStyle === chosen}
          onPress={() => {
            phone.haptic('tap');
            settings.update({ navStyle });
          }}
          style={[
            styles.option,
            { borderColor: navStyle === chosen ? theme.chosen : theme.border },
          ]}
        >
          <View style={styles.picture}>
            {PICTURES[navStyle].map(([left, top, width, height, color], index) => (
              <View
                key={index}
                style={[
                  styles.shape,
                  { left, top, width, height, backgroundColor: ACCENTS[color] },
                ]}
              />
            ))}
          </View>
          <AppText variant="small" inBar style={styles.name}>
            {t(`settings.navStyle.${navStyle}`)}
          </AppText>
          <Icon
            name={navStyle === chosen ? 'checkmark-circle' : 'ellipse-outline'}
            size={20}
            color={navStyle === chosen ? theme.chosen : theme.track}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: space.sm, paddingTop: space.xs },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.well,
    borderWidth: 2,
  },
  picture: { width: 72, height: 56 },
  shape: { position: 'absolute', borderRadius: 7 },
  name: { flexGrow: 1, textAlign: 'center' },
});
