import type {RouteName} from '@finalka/domain/api/routes';
import type {ReportStatus} from '@finalka/domain/moderation/schemas';
import {useTranslation} from 'react-i18next';
import {showToast} from '../services/toasts';
import {
  useApiMutation,
  useApiPagedQuery,
  type ApiMutation,
  type ApiPagedQuery,
} from './useApi';
import {REVIEW_ROUTES} from './useReviews';

const MODERATION_ROUTES: RouteName[] = [
  'listReportCases',
  'listModerationLog',
  'searchUsers',
];
const BLOCK_ROUTES: RouteName[] = [
  'listBlockedUsers',
  'getClubChat',
  'listUnreadChats',
  'listReviews',
];

function showSuccess(message: string): void {
  showToast({tone: 'success', message});
}

export function useReportContent(): ApiMutation<'reportContent'> {
  const {t} = useTranslation();
  return useApiMutation('reportContent', {
    invalidates: ['listReportCases'],
    onSuccess: () => showSuccess(t('moderation.report.done')),
  });
}

export function useBlockedUsers(): ApiPagedQuery<'listBlockedUsers'> {
  return useApiPagedQuery('listBlockedUsers', {query: {}});
}

export function useBlockUser(): ApiMutation<'blockUser'> {
  const {t} = useTranslation();
  return useApiMutation('blockUser', {
    invalidates: BLOCK_ROUTES,
    onSuccess: () => showSuccess(t('moderation.block.done')),
  });
}

export function useUnblockUser(): ApiMutation<'unblockUser'> {
  const {t} = useTranslation();
  return useApiMutation('unblockUser', {
    invalidates: BLOCK_ROUTES,
    onSuccess: () => showSuccess(t('moderation.unblock.done')),
  });
}

export function useReportCases(
  status: ReportStatus,
): ApiPagedQuery<'listReportCases'> {
  return useApiPagedQuery('listReportCases', {query: {status}});
}

export function useDismissReports(): ApiMutation<'dismissReports'> {
  const {t} = useTranslation();
  return useApiMutation('dismissReports', {
    invalidates: MODERATION_ROUTES,
    onSuccess: () => showSuccess(t('moderation.dismiss.done')),
  });
}

export function useSetContentHidden(): ApiMutation<'setContentHidden'> {
  const {t} = useTranslation();
  return useApiMutation('setContentHidden', {
    invalidates: [...MODERATION_ROUTES, ...REVIEW_ROUTES],
    onSuccess: (_response, {body}) =>
      showSuccess(
        t(
          `moderation.actions.${body.hidden ? 'hide' : 'restore'}_${body.kind}`,
        ),
      ),
  });
}

export function useUserSearch(
  searchText: string,
): ApiPagedQuery<'searchUsers'> {
  return useApiPagedQuery(
    'searchUsers',
    {query: {q: searchText}},
    {keepsPreviousData: true},
  );
}

export function useBanUser(): ApiMutation<'banUser'> {
  const {t} = useTranslation();
  return useApiMutation('banUser', {
    invalidates: MODERATION_ROUTES,
    onSuccess: () => showSuccess(t('moderation.actions.ban_user')),
  });
}

export function useUnbanUser(): ApiMutation<'unbanUser'> {
  const {t} = useTranslation();
  return useApiMutation('unbanUser', {
    invalidates: MODERATION_ROUTES,
    onSuccess: () => showSuccess(t('moderation.actions.unban_user')),
  });
}

export function useModerationLog(): ApiPagedQuery<'listModerationLog'> {
  return useApiPagedQuery('listModerationLog', {query: {}});
}
