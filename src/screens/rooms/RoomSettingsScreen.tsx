import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/common/ActionButton';
import { Notice } from '../../components/common/Notice';
import { Page } from '../../components/common/Page';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { RoomCard } from '../../components/rooms/RoomCard';
import { useServices, useStores } from '../../hooks/useApp';
import { useCloseWhen } from '../../hooks/useCloseWhen';
import { useRoom } from '../../hooks/useRooms';
import type { ScreenProps } from '../../navigation/routes';
import type { PhotoProblem } from '../../services/photos/Photos';
import { space } from '../../theme/metrics';
import { AccentPicker } from './AccentPicker';

export function RoomSettingsScreen({ route }: ScreenProps<'RoomSettings'>): ReactNode {
  const { roomId } = route.params;
  const { t } = useTranslation();
  const { phone } = useServices();
  const { roomEdits } = useStores();
  const room = useRoom(roomId);
  const [cardWidth, setCardWidth] = useState(300);
  const [isPicking, setPicking] = useState(false);
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  useCloseWhen(!room || room.locked);
  if (!room) return null;

  function pick(): void {
    if (isPicking) return;
    setPicking(true);
    void roomEdits.pickPhoto(roomId).then((outcome) => {
      setProblem(outcome);
      setPicking(false);
    });
  }

  const openSettings = { label: t('common.openSettings'), onPress: phone.openSettings };

  return (
    <Screen sheet title={t('roomSettings.title')}>
      <Page>
        <View
          style={styles.photo}
          onLayout={({ nativeEvent }) => setCardWidth(nativeEvent.layout.width)}
        >
          <RoomCard room={room} width={cardWidth} height={200} onPress={pick} />
          {problem && (
            <Notice
              icon="image-outline"
              text={t(`roomSettings.${problem}`)}
              action={problem === 'denied' ? openSettings : undefined}
            />
          )}
          <ActionButton
            icon="image"
            label={t(room.photoPath ? 'roomSettings.replacePhoto' : 'roomSettings.choosePhoto')}
            busy={isPicking}
            onPress={pick}
          />
          {!!room.photoPath && (
            <ActionButton
              secondary
              label={t('roomSettings.removePhoto')}
              onPress={() => void roomEdits.removePhoto(roomId)}
            />
          )}
        </View>
        <Section title={t('roomSettings.accent')}>
          <AccentPicker room={room} />
        </Section>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { gap: space.gap },
});
