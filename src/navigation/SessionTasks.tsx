import {useDeferredValue, type ReactElement} from 'react';
import {AchievementCelebration} from '../components/rating/AchievementCelebration';
import {useAlertDelivery} from '../hooks/alerts/useAlertDelivery';
import {useDeviceRegistration} from '../hooks/alerts/useDeviceRegistration';
import {useDeviceReminders} from '../hooks/alerts/useDeviceReminders';
import {useForegroundService} from '../hooks/alerts/useForegroundService';
import {useFavouriteClubs} from '../hooks/useClubs';
import {useLanguageSync} from '../hooks/useLanguageSync';
import {usePassSync} from '../hooks/usePasses';
import {usePlayerCard} from '../hooks/usePlayers';

interface SessionTasksProps {
  userId: string;
}

function RunningTasks({userId}: SessionTasksProps): ReactElement {
  useDeviceRegistration();
  useAlertDelivery();
  useDeviceReminders();
  useForegroundService();
  usePassSync();
  useLanguageSync();
  // These two save Profile's data for reading offline, even if the tab is never opened.
  usePlayerCard(userId);
  useFavouriteClubs();
  return <AchievementCelebration />;
}

/** The work that runs on every screen while a user is signed in. It starts after the first screen is drawn. */
export function SessionTasks(props: SessionTasksProps): ReactElement | null {
  const isFirstScreenDrawn = useDeferredValue(true, false);
  return isFirstScreenDrawn ? <RunningTasks {...props} /> : null;
}
