import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsOnline} from '../../hooks/useAppStatus';
import {useDataSavedAt} from '../../hooks/useDataSavedAt';
import {formatDay} from '../../utils/format';
import {toDeviceTime} from '../../utils/toDeviceTime';
import {Icon} from '../Icon';
import {Text} from '../Text';

function OfflineMessage(): ReactElement {
  const {t} = useTranslation();
  const savedAtMs = useDataSavedAt();

  function formatMessage(): string {
    if (savedAtMs === null) {
      return t('alerts.offline.noData');
    }
    const {day, time} = toDeviceTime(savedAtMs);
    return day === toDeviceTime(Date.now()).day
      ? t('alerts.offline.savedToday', {time})
      : t('alerts.offline.savedEarlier', {date: formatDay(day), time});
  }

  return (
    <Text variant="caption" tone="secondary" className="shrink">
      {formatMessage()}
    </Text>
  );
}

export function OfflineBanner(): ReactElement | null {
  if (useIsOnline()) {
    return null;
  }
  return (
    <View
      role="status"
      aria-live="polite"
      className="mb-1 mt-2 max-w-full flex-row items-center gap-2 self-center rounded-2xl bg-well px-3 py-1.5">
      <Icon icon={CloudCross} size={16} tone="secondary" />
      <OfflineMessage />
    </View>
  );
}
