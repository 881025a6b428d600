import {useAlertDelivery} from '../../hooks/alerts/useAlertDelivery';
import {useDeviceRegistration} from '../../hooks/alerts/useDeviceRegistration';
import {useDeviceReminders} from '../../hooks/alerts/useDeviceReminders';
import {useForegroundService} from '../../hooks/alerts/useForegroundService';

/** Mount it once, inside NavigationContainer, while a user is signed in. */
export function AlertListener(): null {
  useDeviceRegistration();
  useAlertDelivery();
  useDeviceReminders();
  useForegroundService();
  return null;
}
