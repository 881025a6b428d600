import {focusManager, onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

/** Whether the Finalka server is reachable. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}

/** Whether the app is in the foreground. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
}
