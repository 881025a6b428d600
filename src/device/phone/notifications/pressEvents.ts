import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';

type PressListener = (path: string) => void;

const listeners = new Set<PressListener>();
/** A press can arrive before the app has mounted and subscribed. */
let pendingNotification: Notification | undefined;
let hasReceivedPress = false;

function emitPress(notification: Notification | undefined): void {
  const path = notification?.data?.path;
  if (typeof path !== 'string') {
    return;
  }
  hasReceivedPress = true;
  pendingNotification = listeners.size === 0 ? notification : undefined;
  listeners.forEach(listener => listener(path));
}

async function emitColdStartPress(): Promise<void> {
  const initial = await notifee.getInitialNotification();
  // The same press may already have arrived as a background event.
  if (!hasReceivedPress) {
    emitPress(initial?.notification);
  }
}

export async function handleNotificationEvent({
  type,
  detail,
}: Event): Promise<void> {
  if (type === EventType.PRESS) {
    emitPress(detail.notification);
  }
}

export function subscribeToPresses(listener: PressListener): () => void {
  listeners.add(listener);
  emitPress(pendingNotification);
  // iOS reports a cold-start press as a foreground event.
  if (Platform.OS === 'android') {
    emitColdStartPress().catch(console.warn);
  }
  return () => {
    listeners.delete(listener);
  };
}
