import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConnectionBanner } from './ConnectionBanner';
import { IconButton } from './IconButton';
import { NavyBar } from './NavyBar';
import { Toasts } from './Toasts';

interface Props {
  title: string;
  actions?: ReactNode;
  /** Sits in the header, under the title. */
  headerField?: ReactNode;
  sheet?: boolean;
  children: ReactNode;
}

/** Any screen or sheet above Rooms. */
export function Screen({ title, actions, headerField, sheet, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leave = (): void => navigation.goBack();

  return (
    <View style={styles.screen} accessibilityViewIsModal={sheet} onAccessibilityEscape={leave}>
      <NavyBar
        title={title}
        sheet={sheet}
        actions={actions}
        leading={
          <IconButton
            onNavy
            icon={sheet ? 'close' : 'chevron-back'}
            label={t(sheet ? 'common.close' : 'common.back')}
            onPress={leave}
          />
        }
      >
        {headerField}
      </NavyBar>
      <ConnectionBanner />
      {children}
      <Toasts />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
