import type {LocalNotification, Notifications} from '../types/notifications';
import {isAnyTabVisible} from './tabVisibility';

const ICON_URL = '/icons/icon-192.png';

const pressListeners = new Set<(path: string) => void>();
/** Notifications shown without a service worker, by id; the browser cannot list them. */
const pageNotifications = new Map<string, Notification>();

/** Safari on iOS has the API only in an installed web app. */
function isSupported(): boolean {
  return 'Notification' in window;
}

async function hasPermission(): Promise<boolean> {
  return isSupported() && Notification.permission === 'granted';
}

async function getActiveRegistration(): Promise<ServiceWorkerRegistration | null> {
  const registration = await navigator.serviceWorker?.getRegistration();
  return registration?.active ? registration : null;
}

async function getDisplayedNotifications(): Promise<Notification[]> {
  if (!isSupported()) {
    return [];
  }
  const registration = await getActiveRegistration();
  const workerNotifications = (await registration?.getNotifications()) ?? [];
  return [...pageNotifications.values(), ...workerNotifications];
}

function showPageNotification({
  id,
  title,
  body,
  path,
}: LocalNotification): boolean {
  try {
    const notification = new Notification(title, {
      body,
      icon: ICON_URL,
      tag: id,
    });
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      pressListeners.forEach(listener => listener(path));
    });
    pageNotifications.set(id, notification);
    return true;
  } catch {
    // The constructor always throws in mobile Chrome.
    return false;
  }
}

export const notifications: Notifications = {
  hasPermission,

  async requestPermission() {
    return (
      isSupported() && (await Notification.requestPermission()) === 'granted'
    );
  },

  async show(notification) {
    // A visible tab shows the same alert as a toast.
    if (!(await hasPermission()) || (await isAnyTabVisible())) {
      return false;
    }
    const registration = await getActiveRegistration();
    if (!registration) {
      return showPageNotification(notification);
    }
    const {id, title, body, path} = notification;
    await registration.showNotification(title, {
      body,
      icon: ICON_URL,
      tag: id,
      data: {path},
    });
    return true;
  },

  // A closed page cannot wake itself.
  schedule: async () => false,
  getScheduledIds: async () => [],

  async cancel(notificationId) {
    const displayed = await getDisplayedNotifications();
    displayed
      .filter(({tag}) => tag === notificationId)
      .forEach(notification => notification.close());
    pageNotifications.delete(notificationId);
  },

  async cancelAll() {
    const displayed = await getDisplayedNotifications();
    displayed.forEach(notification => notification.close());
    pageNotifications.clear();
  },

  onPress(listener) {
    function handleWorkerMessage({data}: MessageEvent): void {
      if (
        data?.type === 'notification-press' &&
        typeof data.path === 'string'
      ) {
        listener(data.path);
      }
    }
    pressListeners.add(listener);
    navigator.serviceWorker?.addEventListener('message', handleWorkerMessage);
    return () => {
      pressListeners.delete(listener);
      navigator.serviceWorker?.removeEventListener(
        'message',
        handleWorkerMessage,
      );
    };
  },
};
