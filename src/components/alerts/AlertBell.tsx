import {useNavigation} from '@react-navigation/native';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useUnreadAlertCount} from '../../hooks/useAlerts';
import {IconButton} from '../IconButton';

export function AlertBell(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadAlertCount();
  return (
    <IconButton
      icon={Notification}
      label={
        unreadCount > 0
          ? t('alerts.bellUnread', {count: unreadCount})
          : t('alerts.title')
      }
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
