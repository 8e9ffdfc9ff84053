import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { IconRow } from '../../components/common/IconRow';
import { Notice } from '../../components/common/Notice';
import { Page } from '../../components/common/Page';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { roomRow } from '../../components/rooms/roomRow';
import { useStores } from '../../hooks/useApp';
import { useRoomActions, useRooms } from '../../hooks/useRooms';
import type { ScreenProps } from '../../navigation/routes';
import type { BillingOutcome } from '../../store/pro';
import { ProCard } from './ProCard';

const MOST_ROOMS = 6;

function LockedRooms(): ReactNode {
  const { t } = useTranslation();
  const locked = useRooms().filter((room) => room.locked);
  if (locked.length === 0) return null;
  return (
    <Section title={t('pro.opens', { count: locked.length })}>
      {locked.slice(0, MOST_ROOMS).map((room) => (
        <IconRow key={room.id} {...roomRow(room)} />
      ))}
      {locked.length > MOST_ROOMS && (
        <AppText variant="detail" quiet>
          {t('common.andMore', { count: locked.length - MOST_ROOMS })}
        </AppText>
      )}
    </Section>
  );
}

export function UpgradeScreen({ navigation, route }: ScreenProps<'Upgrade'>): ReactNode {
  const { t } = useTranslation();
  const { pro, rooms, toasts } = useStores();
  const { reveal } = useRoomActions();
  const { proUnlocked, price, busy } = useStore(pro);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  useEffect(() => {
    void pro.loadPrice();
  }, [pro]);

  const moveOn = useEffectEvent(() => {
    const wanted = route.params;
    if (wanted && rooms.isUsable(wanted.roomId)) reveal(wanted.roomId, wanted.accessoryId);
    else navigation.goBack();
  });
  useEffect(() => {
    if (proUnlocked) moveOn();
  }, [proUnlocked]);

  async function buy(): Promise<void> {
    setOutcome(null);
    const result = await pro.buy();
    setOutcome(result);
    if (result !== 'cancelled') return;
    toasts.show('info', t('pro.cancelled'));
    if (navigation.isFocused()) navigation.goBack();
  }

  const priceText = price.status === 'known' ? price.text : undefined;
  const footer = (
    <>
      {outcome === 'pending' && <Notice icon="hourglass" text={t('pro.pending')} />}
      {outcome === 'error' && <Notice icon="alert-circle" text={t('pro.failed')} />}
      {price.status === 'unreachable' ? (
        <Notice
          icon="cloud-offline"
          text={t('pro.unreachable')}
          action={{ label: t('common.retry'), onPress: () => void pro.loadPrice() }}
        />
      ) : (
        <ActionButton
          label={priceText ? t('pro.buyFor', { price: priceText }) : t('pro.buy')}
          busy={busy === 'buying' || price.status === 'loading'}
          onPress={() => void buy()}
        />
      )}
      <ActionButton
        secondary
        label={t('pro.restore')}
        busy={busy === 'restoring'}
        onPress={() => void pro.restore()}
      />
    </>
  );

  return (
    <Screen sheet title={t('pro.upgrade')}>
      <Page footer={footer}>
        <ProCard price={priceText} />
        <LockedRooms />
      </Page>
    </Screen>
  );
}
