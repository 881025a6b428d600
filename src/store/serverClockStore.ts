import {createPersistedStore} from './createPersistedStore';

/** The server's clock minus the device's, as last measured over the socket. */
export const useServerClockStore = createPersistedStore('serverClock', {
  offsetMs: 0,
});

export function getServerNow(): Date {
  return new Date(Date.now() + useServerClockStore.getState().offsetMs);
}
