import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {showToast} from '../services/toasts';
import {setSession} from '../store/sessionStore';
import {ignoreError} from '../utils/ignoreError';
import {useApiMutation, type ApiMutation} from './useApi';

export function useSetUpProfile(): ApiMutation<'setUpProfile'> {
  const queryClient = useQueryClient();
  return useApiMutation('setUpProfile', {
    onSuccess: user => queryClient.setQueriesData({queryKey: ['getMe']}, user),
    onError: ignoreError,
  });
}

export function useUpdateProfile(): ApiMutation<'updateMe'> {
  const queryClient = useQueryClient();
  return useApiMutation('updateMe', {
    onSuccess(user) {
      queryClient.setQueriesData({queryKey: ['getMe']}, user);
      // The name, photo, city and language show in the results of most routes.
      queryClient.invalidateQueries();
    },
    onError: ignoreError,
  });
}

export function useUpdateAlertToggle(): ApiMutation<'updateMe'> {
  return useApiMutation('updateMe', {invalidates: ['getMe']});
}

export function useAddContact(): ApiMutation<'addContact'> {
  return useApiMutation('addContact', {
    invalidates: ['getMe'],
    onError: ignoreError,
  });
}

export function useRemoveContact(): ApiMutation<'removeContact'> {
  return useApiMutation('removeContact', {
    invalidates: ['getMe'],
    onError: ignoreError,
  });
}

export function useDeleteAccount(): ApiMutation<'deleteMe'> {
  const {t} = useTranslation();
  return useApiMutation('deleteMe', {
    onSuccess() {
      setSession(null);
      showToast({tone: 'success', message: t('profile.deletion.done')});
    },
    onError: ignoreError,
  });
}
