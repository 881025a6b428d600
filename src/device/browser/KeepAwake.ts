import {useEffect} from 'react';

/** Resolves to null on a hidden page, in battery-saver mode and where the API is absent. */
async function requestWakeLock(): Promise<WakeLockSentinel | null> {
  try {
    return await navigator.wakeLock.request('screen');
  } catch {
    return null;
  }
}

export function KeepAwake(): null {
  useEffect(() => {
    let lockRequest = requestWakeLock();
    // The browser releases the lock whenever the page is hidden.
    function handleVisibilityChange(): void {
      if (!document.hidden) {
        lockRequest = requestWakeLock();
      }
    }
    document.addEventListener('visibilitychange', handleVisibilityChange);
    return () => {
      document.removeEventListener('visibilitychange', handleVisibilityChange);
      void lockRequest.then(lock => lock?.release());
    };
  }, []);
  return null;
}
