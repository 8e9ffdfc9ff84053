import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ActionButton } from '../../components/common/ActionButton';
import { MessageScreen } from '../../components/common/MessageScreen';
import { SafeSides } from '../../components/common/SafeSides';
import { useServices, useStores } from '../../hooks/useApp';
import { createLaunchStore } from '../../store/launch';
import { brand } from '../../theme/colors';

/** Starts the app, and shows it once the database has been read. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const stores = useStores();
  const [launch] = useState(() => createLaunchStore(services, stores));
  const { database } = useStore(launch);

  useEffect(() => {
    void launch.start();
    return launch.stop;
  }, [launch]);

  if (database === 'opening') return null;
  if (database === 'open') return children;
  return (
    <SafeSides>
      <MessageScreen
        icon="server-outline"
        color={brand.amber}
        title={t(`storage.${database}.title`)}
        text={t(`storage.${database}.text`)}
      >
        <ActionButton label={t('common.tryAgain')} onPress={() => void launch.start()} />
      </MessageScreen>
    </SafeSides>
  );
}
