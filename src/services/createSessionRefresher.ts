import {
  getSession,
  setSession,
  updateSession,
  useSessionStore,
} from '../store/sessionStore';
import {RequestError} from './ApiClient';
import type {RequestSender} from './createRequestSender';

/** Replaces `rejectedAccessToken` in the session, or ends the session if the server refuses to. */
export type SessionRefresher = (rejectedAccessToken: string) => Promise<void>;

export function isUnauthorizedError(error: unknown): boolean {
  return error instanceof RequestError && error.code === 'unauthorized';
}

export function createSessionRefresher(
  sendRequest: RequestSender,
): SessionRefresher {
  let pendingRefresh: Promise<void> | null = null;

  async function refreshTokens(): Promise<void> {
    // Another browser tab may have rotated the tokens, and reusing an old one revokes the session.
    await useSessionStore.persist.rehydrate();
    const session = getSession();
    if (!session) {
      return;
    }
    const {refreshToken} = session;
    const tokens = await sendRequest('refreshSession', {
      body: {refreshToken},
    }).catch((error: unknown) =>
      isUnauthorizedError(error) ? null : Promise.reject(error),
    );
    // The user may have signed out while the request was in flight.
    if (getSession()?.refreshToken !== refreshToken) {
      return;
    }
    if (tokens) {
      updateSession(tokens);
    } else {
      setSession(null);
    }
  }

  return async rejectedAccessToken => {
    if (getSession()?.accessToken === rejectedAccessToken) {
      pendingRefresh ??= refreshTokens().finally(() => {
        pendingRefresh = null;
      });
    }
    await pendingRefresh;
  };
}
