import {useLinkTo} from '@react-navigation/native';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PermissionNotice} from '../../components/alerts/PermissionNotice';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {useAlerts} from '../../hooks/useAlerts';
import {useServerNow} from '../../hooks/useServerNow';
import type {ScreenProps} from '../../navigation/types';
import {formatDayHeading} from '../../utils/format';
import {toDeviceTime} from '../../utils/toDeviceTime';
import {AlertCard} from './components/AlertCard';
import {useNewAlertIds} from './hooks/useNewAlertIds';

export function InboxScreen({navigation}: ScreenProps<'Inbox'>): ReactElement {
  const {t} = useTranslation();
  const linkTo = useLinkTo();
  const query = useAlerts();
  const newAlertIds = useNewAlertIds(query);
  const today = toDeviceTime(useServerNow()).day;

  return (
    <Screen title={t('alerts.title')} body="fixed">
      <PagedList
        query={query}
        getKey={alert => alert.id}
        header={<PermissionNotice />}
        renderItem={(alert, index, alerts) => {
          const {day} = toDeviceTime(alert.createdAt);
          const previousAlert = alerts[index - 1];
          const isNewDay =
            !previousAlert || toDeviceTime(previousAlert.createdAt).day !== day;
          return (
            <>
              {isNewDay && (
                <SectionHeader
                  variant="subtle"
                  title={formatDayHeading(day, today)}
                />
              )}
              <AlertCard
                alert={alert}
                isNew={newAlertIds.has(alert.id)}
                onPress={() => linkTo(alert.path)}
              />
            </>
          );
        }}
        empty={
          <EmptyState
            icon={Notification}
            title={t('alerts.empty.title')}
            hint={t('alerts.empty.hint')}
            action={{
              label: t('alerts.empty.action'),
              onPress: () => navigation.popTo('Tabs', {screen: 'Tournaments'}),
            }}
          />
        }
      />
    </Screen>
  );
}
