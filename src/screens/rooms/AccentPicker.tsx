import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Swatch } from '../../components/common/Swatch';
import { roomIcon } from '../../components/rooms/roomIcon';
import { ACCENT_NAMES, ACCENTS } from '../../domain/accents';
import type { ShownRoom } from '../../domain/rooms';
import { useServices, useStores } from '../../hooks/useApp';
import { useRooms } from '../../hooks/useRooms';
import { joinParts } from '../../i18n/status';
import { space } from '../../theme/metrics';

export function AccentPicker({ room }: { room: ShownRoom }): ReactNode {
  const { t } = useTranslation();
  const { phone } = useServices();
  const { roomEdits } = useStores();
  const others = useRooms().filter(({ id }) => id !== room.id);

  return (
    <View style={styles.swatches}>
      {ACCENT_NAMES.map((accent) => {
        const color = ACCENTS[accent];
        const user = others.find(({ accentColor }) => accentColor === color);
        const usedBy = user && t('roomSettings.usedBy', { name: user.name });
        return (
          <Swatch
            key={accent}
            color={color}
            chosen={color === room.accentColor}
            icon={user && roomIcon(user.name)}
            aria-label={joinParts([t(`accent.${accent}`), usedBy], ', ')}
            onPress={() => {
              phone.haptic('tap');
              roomEdits.setAccent(room.id, color);
            }}
            style={styles.swatch}
          >
            <AppText variant="detail" inBar>
              {t(`accent.${accent}`)}
            </AppText>
            {user && (
              <AppText variant="small" inBar quiet>
                {t('roomSettings.used')}
              </AppText>
            )}
          </Swatch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.gap },
  swatch: { width: '25%' },
});
