import {getSession} from '../store/sessionStore';
import type {ApiClient} from './ApiClient';
import type {RequestSender} from './createRequestSender';
import {
  isUnauthorizedError,
  type SessionRefresher,
} from './createSessionRefresher';

export function createApiClient(
  sendRequest: RequestSender,
  refreshSession: SessionRefresher,
): ApiClient {
  return {
    async call(name, input: object) {
      const session = getSession();
      try {
        return await sendRequest(name, input, session?.accessToken);
      } catch (error) {
        if (!session || !isUnauthorizedError(error)) {
          throw error;
        }
        await refreshSession(session.accessToken);
        const refreshedSession = getSession();
        if (refreshedSession?.userId !== session.userId) {
          throw error;
        }
        return sendRequest(name, input, refreshedSession.accessToken);
      }
    },
  };
}
