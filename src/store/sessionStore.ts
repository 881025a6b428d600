import type {TokenPair} from '@finalka/domain/auth/schemas';
import {createPersistedStore} from './createPersistedStore';

export interface Session extends TokenPair {
  userId: string;
  hasProfile: boolean;
}

export const useSessionStore = createPersistedStore<{session: Session | null}>(
  'session',
  {session: null},
);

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

export function useUserId(): string | undefined {
  return useSessionStore(({session}) => session?.userId);
}
