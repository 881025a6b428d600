import notifee, {AndroidForegroundServiceType} from '@notifee/react-native';
import {AppState} from 'react-native';
import type {Notifications} from '../../types/notifications';
import {prepareNotification} from './prepareNotification';

export const foregroundService: Notifications['foregroundService'] = {
  async start(notification) {
    const payload = await prepareNotification(notification);
    if (AppState.currentState !== 'active') {
      return false;
    }
    await notifee.displayNotification({
      ...payload,
      android: {
        ...payload.android,
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
        ],
        ongoing: true,
        autoCancel: false,
      },
    });
    return true;
  },

  stop: () => notifee.stopForegroundService(),
};
