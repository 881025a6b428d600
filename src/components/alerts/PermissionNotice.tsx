import NotificationBing from 'iconsax-react-nativejs/dist/esm/NotificationBing';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../services/toasts';
import {Notice} from '../Notice';
import {useDevice} from '../../device/DeviceContext';
import {
  usePermissionStatus,
  useRequestPermission,
} from '../../hooks/useAlertPermission';

export function PermissionNotice(): ReactElement | null {
  const {t} = useTranslation();
  const {notifications, openSettings} = useDevice();
  const status = usePermissionStatus();
  const requestPermission = useRequestPermission();

  async function enableNotifications(): Promise<void> {
    if (status === 'inexact') {
      return notifications.exactAlarms?.openSettings();
    }
    if (await requestPermission()) {
      return;
    }
    if (openSettings) {
      return openSettings();
    }
    showToast({tone: 'info', message: t('alerts.permission.browserHint')});
  }

  if (status === undefined || status === 'granted') {
    return null;
  }
  return (
    <Notice
      icon={NotificationBing}
      message={t(`alerts.permission.${status}`)}
      action={{
        label: t('alerts.permission.allow'),
        onPress: enableNotifications,
      }}
    />
  );
}
