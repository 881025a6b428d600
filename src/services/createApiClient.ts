import {getSession} from '../store/sessionStore';
import {createNoConnectionError, type ApiClient} from './ApiClient';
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
      if (!session) {
        return sendRequest(name, input);
      }
      const response = await sendRequest(
        name,
        input,
        session.accessToken,
      ).catch(async (error: unknown) => {
        if (!isUnauthorizedError(error)) {
          throw error;
        }
        await refreshSession(session.accessToken);
        const refreshedSession = getSession();
        if (refreshedSession?.userId !== session.userId) {
          throw error;
        }
        return sendRequest(name, input, refreshedSession.accessToken);
      });
      // A slow response must not reach the next person who signs in on this device.
      const currentSession = getSession();
      if (currentSession && currentSession.userId !== session.userId) {
        throw createNoConnectionError();
      }
      return response;
    },
  };
}
