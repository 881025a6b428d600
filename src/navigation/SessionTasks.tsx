import {useDeferredValue, type ReactElement} from 'react';
import {AlertListener} from '../components/alerts/AlertListener';
import {LanguageSync} from '../components/profile/LanguageSync';
import {ProfileSync} from '../components/profile/ProfileSync';
import {AchievementCelebration} from '../components/rating/AchievementCelebration';
import {PassSync} from '../components/tournaments/PassSync';

/** The work that runs on every screen while a user is signed in. It starts after the first screen is drawn. */
export function SessionTasks({userId}: {userId: string}): ReactElement | null {
  const isFirstScreenDrawn = useDeferredValue(true, false);
  if (!isFirstScreenDrawn) {
    return null;
  }
  return (
    <>
      <AlertListener />
      <PassSync />
      <ProfileSync userId={userId} />
      <AchievementCelebration />
      <LanguageSync />
    </>
  );
}
