import {getSessionId} from '@finalka/domain/auth/rules';
import type {TokenPair} from '@finalka/domain/auth/schemas';
import {createPersistedStore} from './createPersistedStore';

export interface Session extends TokenPair {
  userId: string;
  hasProfile: boolean;
}

interface SessionState {
  session: Session | null;
  /** Sessions that ended on this device and that the server has not yet revoked. */
  unrevokedSessionIds: string[];
}

export const useSessionStore = createPersistedStore<SessionState>('session', {
  session: null,
  unrevokedSessionIds: [],
});

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function setSession(session: Session | null): void {
  useSessionStore.setState({session});
}

export function updateSession(changes: Partial<Session>): void {
  useSessionStore.setState(({session}) => ({
    session: session && {...session, ...changes},
  }));
}

/** Discards the tokens at once, and queues the session for revocation. */
export function endSession(): void {
  useSessionStore.setState(({session, unrevokedSessionIds}) => ({
    session: null,
    unrevokedSessionIds: session
      ? [...unrevokedSessionIds, getSessionId(session.refreshToken)]
      : unrevokedSessionIds,
  }));
}

export function markSessionRevoked(sessionId: string): void {
  useSessionStore.setState(({unrevokedSessionIds}) => ({
    unrevokedSessionIds: unrevokedSessionIds.filter(id => id !== sessionId),
  }));
}

export function useUserId(): string | undefined {
  return useSessionStore(({session}) => session?.userId);
}
