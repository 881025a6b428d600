import type {Alert} from '@finalka/domain/alerts/schemas';
import type {Notifications} from '../../device/types/notifications';
import {isAlertShown, markAlertShown} from '../../store/alertStore';
import {listFiredReminders} from './reminders';
import {toNotification} from './toNotification';

interface AlertOutputs {
  notifications: Notifications;
  isAppActive: boolean;
  showAlertToast: (alert: Alert) => void;
}

/** Shows `alert` unless this device already has. Resolves to false when it cannot be shown. */
export async function presentAlert(
  alert: Alert,
  {notifications, isAppActive, showAlertToast}: AlertOutputs,
): Promise<boolean> {
  const notification = toNotification(alert);
  if (alert.kind === 'start' && !isAlertShown(alert.id)) {
    const firedReminders = await listFiredReminders(notifications);
    if (
      firedReminders.some(
        ({tournamentId, startAt}) =>
          tournamentId === alert.tournamentId && startAt === alert.startAt,
      )
    ) {
      return true;
    }
    // A reminder that is still pending would repeat the alert.
    await notifications.cancel(notification.id);
  }
  if (isAlertShown(alert.id)) {
    return true;
  }

  if (isAppActive) {
    showAlertToast(alert);
  } else if (!(await notifications.show(notification))) {
    return false;
  }
  markAlertShown(alert.id);
  return true;
}
