import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useApp';
import { useWindowPane } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { brand } from '../../theme/colors';
import { radius, size, space } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICONS = {
  success: { name: 'checkmark-circle', color: brand.teal },
  info: { name: 'information-circle', color: brand.onNavyQuiet },
  error: { name: 'alert-circle', color: brand.onNavyRed },
} as const;

/** iOS draws a sheet above the root view, so each screen holds this and the top one shows it. */
export function Toasts(): ReactNode {
  const { t } = useTranslation();
  const store = useStores().toasts;
  const toasts = useStore(store, (state) => state.toasts);
  const theme = useTheme();
  const { gutter, bottom } = useWindowPane();
  if (!useIsFocused()) return null;

  return (
    <View style={[styles.stack, { left: gutter, right: gutter, bottom }]}>
      {toasts.map(({ id, tone, text, undo }) => (
        <Animated.View
          key={id}
          role="alert"
          entering={FadeInDown.duration(180)}
          style={[styles.toast, { backgroundColor: theme.toast, boxShadow: theme.raisedShadow }]}
        >
          <Icon size={22} {...ICONS[tone]} />
          <AppText variant="chip" inBar color={brand.onNavy} style={styles.text}>
            {text}
          </AppText>
          {undo && (
            <Touchable
              style={styles.undo}
              onPress={() => {
                store.dismiss(id);
                undo();
              }}
            >
              <AppText variant="label" inBar color={brand.onNavyAmber}>
                {t('common.undo')}
              </AppText>
            </Touchable>
          )}
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', alignItems: 'center', gap: space.sm, pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: 440,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  text: { flex: 1, paddingVertical: space.gap },
  undo: { minWidth: size.touch, minHeight: size.touch, justifyContent: 'center' },
});
