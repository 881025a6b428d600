import notifee from '@notifee/react-native';
import {handleNotificationEvent} from './notifications/pressEvents';

/** Call once from the entry point, outside React: Android delivers events with no UI mounted. */
export function registerNotificationHandlers(): void {
  notifee.onBackgroundEvent(handleNotificationEvent);
  notifee.onForegroundEvent(handleNotificationEvent);
  // The pending task keeps JavaScript timers, and so the socket's heartbeat, running.
  notifee.registerForegroundService(() => new Promise(() => {}));
}
