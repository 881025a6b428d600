import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useAchievements, useRecordUpdates} from '../../hooks/usePlayers';
import {loadLazily} from '../../utils/loadLazily';

const CelebrationQueue = loadLazily(
  async () => (await import('./CelebrationQueue')).CelebrationQueue,
);

export function AchievementCelebration(): ReactElement | null {
  const {data, isFetchedAfterMount, isSuccess} = useAchievements();
  useRecordUpdates();
  const newAchievements = data?.items.filter(({isNew}) => isNew) ?? [];
  // A saved response may predate a celebration on another device.
  if (!isFetchedAfterMount || !isSuccess || newAchievements.length === 0) {
    return null;
  }
  return (
    // A chunk that fails to download must not crash the app, which also shows the passes.
    <ErrorBoundary fallback={null}>
      <CelebrationQueue achievements={newAchievements} />
    </ErrorBoundary>
  );
}
