import {getSession, useSessionStore} from '../../store/sessionStore';

function readSavedUserId(): string | undefined {
  const {name = ''} = useSessionStore.persist.getOptions();
  return JSON.parse(localStorage.getItem(name) ?? '{}').state?.session?.userId;
}

function reloadIfUserChanged(): void {
  if (
    useSessionStore.persist.hasHydrated() &&
    readSavedUserId() !== getSession()?.userId
  ) {
    location.reload();
  }
}

/** Drops everything that this tab holds in memory when another tab signs in or out. */
export function reloadOnUserChange(): void {
  window.addEventListener('storage', reloadIfUserChanged);
  // A page gets no storage events while it is in the back/forward cache.
  window.addEventListener(
    'pageshow',
    event => event.persisted && reloadIfUserChanged(),
  );
}
