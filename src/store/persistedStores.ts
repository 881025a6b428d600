import type {KeyValueStorage} from '../device/types/device';
import {useAlertStore} from './alertStore';
import {useChatStore} from './chatStore';
import {setStoreStorage, type PersistedStore} from './createPersistedStore';
import {usePassStore} from './passStore';
import {usePreferenceStore} from './preferenceStore';
import {useScheduleFilterStore} from './scheduleFilterStore';
import {useServerClockStore} from './serverClockStore';
import {useSessionStore} from './sessionStore';

export async function restoreStores(storage: KeyValueStorage): Promise<void> {
  setStoreStorage(storage);
  const stores = [
    useAlertStore,
    useChatStore,
    usePassStore,
    usePreferenceStore,
    useScheduleFilterStore,
    useServerClockStore,
    useSessionStore,
  ];
  await Promise.all(stores.map(store => store.persist.rehydrate()));
}

function resetStore<State>(store: PersistedStore<State>): void {
  store.setState(store.getInitialState(), true);
}

/** Erases what belongs to the signed-in person rather than to the device. */
export function resetUserStores(): void {
  resetStore(useAlertStore);
  resetStore(useChatStore);
  resetStore(usePassStore);
  resetStore(useScheduleFilterStore);
}
