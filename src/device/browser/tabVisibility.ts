const VISIBLE_TAB_LOCK = 'finalka.visibleTab';

function waitForVisibilityChange(): Promise<Event> {
  return new Promise(resolve =>
    document.addEventListener('visibilitychange', resolve, {once: true}),
  );
}

function holdLockWhileVisible(): void {
  // Web Locks, like notifications, exist only over HTTPS and on localhost.
  navigator.locks?.request(VISIBLE_TAB_LOCK, {mode: 'shared'}, () =>
    document.visibilityState === 'visible' ? waitForVisibilityChange() : null,
  );
}

/** Lets the app's other tabs see whether this one is visible. */
export function publishTabVisibility(): void {
  holdLockWhileVisible();
  document.addEventListener('visibilitychange', holdLockWhileVisible);
}

export async function isAnyTabVisible(): Promise<boolean> {
  const {held = []} = await navigator.locks.query();
  return held.some(({name}) => name === VISIBLE_TAB_LOCK);
}
