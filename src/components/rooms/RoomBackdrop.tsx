import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ShownRoom } from '../../domain/rooms';
import { useServices } from '../../hooks/useApp';
import { useTone } from '../../hooks/useTheme';

interface Props {
  room: ShownRoom;
  /** Drawn on the colour and under the photo, so it also shows if the photo can't be read. */
  children?: ReactNode;
}

/** Fills its parent with the room's photo or colour. expo-image decodes at the size shown. */
export function RoomBackdrop({ room, children }: Props): ReactNode {
  const { photos } = useServices();
  const { gradient } = useTone(room.accentColor);
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    >
      {children}
      {room.photoPath && (
        <Image
          testID="room-photo"
          source={{ uri: photos.uriOf(room.photoPath) }}
          contentFit="cover"
          allowDownscaling
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </LinearGradient>
  );
}
