import {useEffect} from 'react';
import {useServerClient} from '../services/ServerClient';
import {
  endSession,
  markSessionRevoked,
  setSession,
  useSessionStore,
} from '../store/sessionStore';
import {ignoreError} from '../utils/ignoreError';
import {useApiMutation, type ApiMutation} from './useApi';
import {useIsOnline} from './useAppStatus';

export function useRequestCode(): ApiMutation<'requestCode'> {
  return useApiMutation('requestCode', {onError: ignoreError});
}

export function useSignIn(): ApiMutation<'verifyCode'> {
  return useApiMutation('verifyCode', {
    onSuccess: ({user, ...tokens}) =>
      setSession({
        ...tokens,
        userId: user.id,
        hasProfile: user.displayName !== null,
      }),
    onError: ignoreError,
  });
}

/** Signs out at once, with or without a connection. */
export function useSignOut(): () => void {
  const {push} = useServerClient();
  return () => {
    // If this fails, the device token is deleted when the session is revoked.
    push.unregister().catch(ignoreError);
    endSession();
  };
}

/** Revokes ended sessions on the server. A failure is retried at the next start or reconnection. */
export function useSessionRevocation(): void {
  const {api} = useServerClient();
  const isOnline = useIsOnline();
  const sessionId = useSessionStore(
    ({unrevokedSessionIds}) => unrevokedSessionIds[0],
  );

  useEffect(() => {
    if (isOnline && sessionId) {
      api
        .call('signOut', {body: {sessionId}})
        .then(() => markSessionRevoked(sessionId), ignoreError);
    }
  }, [api, isOnline, sessionId]);
}
