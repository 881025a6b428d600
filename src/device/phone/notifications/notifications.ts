import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {LocalNotification, Notifications} from '../../types/notifications';
import {foregroundService} from './foregroundService';
import {prepareNotification} from './prepareNotification';
import {subscribeToPresses} from './pressEvents';

const IS_ANDROID = Platform.OS === 'android';
const MAX_PENDING_TRIGGERS = IS_ANDROID ? 50 : 64;
/** Notifee throws when the timestamp has passed by the time it is validated. */
const MIN_TRIGGER_DELAY_MS = 1_000;

function isAuthorized(settings: NotificationSettings): boolean {
  return settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function hasPermission(): Promise<boolean> {
  return isAuthorized(await notifee.getNotificationSettings());
}

async function hasExactAlarmPermission(): Promise<boolean> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function canDisplay({channel}: LocalNotification): Promise<boolean> {
  return (
    (await hasPermission()) && !(await notifee.isChannelBlocked(channel.id))
  );
}

async function hasTriggerCapacity({id}: LocalNotification): Promise<boolean> {
  const pendingIds = await notifee.getTriggerNotificationIds();
  return pendingIds.includes(id) || pendingIds.length < MAX_PENDING_TRIGGERS;
}

export const notifications: Notifications = {
  hasPermission,
  requestPermission: async () =>
    isAuthorized(await notifee.requestPermission()),

  async show(notification) {
    if (!(await canDisplay(notification))) {
      return false;
    }
    await notifee.displayNotification(await prepareNotification(notification));
    return true;
  },

  async schedule(notification, fireAt) {
    if (
      !(await canDisplay(notification)) ||
      !(await hasTriggerCapacity(notification))
    ) {
      return false;
    }
    const payload = await prepareNotification(notification);
    const isExact = !IS_ANDROID || (await hasExactAlarmPermission());
    if (fireAt.getTime() - Date.now() < MIN_TRIGGER_DELAY_MS) {
      return false;
    }
    await notifee.createTriggerNotification(payload, {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt.getTime(),
      // Without the permission an exact alarm is silently skipped; an inexact one still fires.
      alarmManager: {
        type: isExact
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    });
    return isExact;
  },

  getScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancel: notificationId => notifee.cancelNotification(notificationId),
  cancelAll: () => notifee.cancelAllNotifications(),
  onPress: subscribeToPresses,
  ...(IS_ANDROID && {
    exactAlarms: {
      hasPermission: hasExactAlarmPermission,
      openSettings: () => notifee.openAlarmPermissionSettings(),
    },
    foregroundService,
  }),
};
