import { useState, type ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';
import { useAccessory } from '../../hooks/useAccessories';
import { useCloseWhen } from '../../hooks/useCloseWhen';
import { useRoom } from '../../hooks/useRooms';
import type { ScreenProps } from '../../navigation/routes';
import { CameraFeed } from './CameraFeed';

export function CameraScreen({ route }: ScreenProps<'Camera'>): ReactNode {
  const camera = useAccessory(route.params.accessoryId);
  const isUsable = useRoom(camera?.roomId)?.locked === false;
  const [attempt, setAttempt] = useState(0);
  useCloseWhen(!isUsable);
  if (!camera || !isUsable) return null;

  return (
    <Screen title={camera.name}>
      <CameraFeed key={attempt} id={camera.id} onRetry={() => setAttempt(attempt + 1)} />
    </Screen>
  );
}
