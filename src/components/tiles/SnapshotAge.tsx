import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../common/Tag';

interface Props {
  takenAt: number;
}

/** Marks a picture as a snapshot, so that it never passes for live. */
export function SnapshotAge({ takenAt }: Props): ReactNode {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const age = formatDistanceStrict(takenAt, Math.max(now, takenAt + 1000));
  return <Tag icon="time-outline" label={t('camera.snapshotAge', { age })} />;
}
