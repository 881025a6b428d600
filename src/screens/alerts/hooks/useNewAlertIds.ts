import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useMarkAlertsRead} from '../../../hooks/useAlerts';
import type {ApiPagedQuery} from '../../../hooks/useApi';
import {useIsAppActive, useIsOnline} from '../../../hooks/useAppStatus';

/** Marks the inbox as read while it is in view. Returns the alerts that were unread during this visit. */
export function useNewAlertIds({
  data,
}: ApiPagedQuery<'listAlerts'>): ReadonlySet<string> {
  const {mutate: markRead} = useMarkAlertsRead();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const [newAlertIds, setNewAlertIds] = useState<ReadonlySet<string>>(
    new Set(),
  );

  const unreadIds = (data?.pages ?? [])
    .flatMap(page => page.items)
    .filter(alert => !alert.isRead)
    .map(alert => alert.id);
  if (unreadIds.some(id => !newAlertIds.has(id))) {
    setNewAlertIds(new Set([...newAlertIds, ...unreadIds]));
  }

  const [newestAlertId] = unreadIds;
  const canMarkRead = isFocused && isAppActive && isOnline;
  useEffect(() => {
    if (newestAlertId && canMarkRead) {
      markRead({body: {newestAlertId}});
    }
  }, [markRead, newestAlertId, canMarkRead]);

  return newAlertIds;
}
