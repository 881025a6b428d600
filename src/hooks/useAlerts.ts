import {ignoreError} from '../utils/ignoreError';
import {
  useApiMutation,
  useApiPagedQuery,
  useApiQuery,
  type ApiMutation,
  type ApiPagedQuery,
} from './useApi';

export function useAlerts(): ApiPagedQuery<'listAlerts'> {
  return useApiPagedQuery('listAlerts', {query: {}}, {isPersisted: true});
}

export function useUnreadAlertCount(): number {
  return (
    useApiQuery('countUnreadAlerts', {}, {isPersisted: true}).data
      ?.unreadCount ?? 0
  );
}

export function useMarkAlertsRead(): ApiMutation<'markAlertsRead'> {
  return useApiMutation('markAlertsRead', {
    invalidates: ['countUnreadAlerts', 'listAlerts'],
    // The user did not ask for this write, and the next visit repeats it.
    onError: ignoreError,
  });
}
