import {create, type Mutate, type StoreApi, type UseBoundStore} from 'zustand';
import {
  createJSONStorage,
  persist,
  type StateStorage,
} from 'zustand/middleware';

export type PersistedStore<State> = UseBoundStore<
  Mutate<StoreApi<State>, [['zustand/persist', unknown]]>
>;

const STORAGE_FORMAT_VERSION = 1;

let deviceStorage: StateStorage | undefined;

/** Stores are created at import time, before the entry point hands in the device's storage. */
export function setStoreStorage(storage: StateStorage): void {
  deviceStorage = storage;
}

const valuesWrittenSinceRead = new Map<string, string>();

const forwardingStorage: StateStorage = {
  async getItem(key) {
    valuesWrittenSinceRead.delete(key);
    const savedValue = await deviceStorage?.getItem(key);
    // zustand replaces the state with this result, which must not undo a change made during the read.
    return valuesWrittenSinceRead.get(key) ?? savedValue ?? null;
  },
  setItem(key, value) {
    valuesWrittenSinceRead.set(key, value);
    return deviceStorage?.setItem(key, value);
  },
  removeItem: key => deviceStorage?.removeItem(key),
};

export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
): PersistedStore<State> {
  return create<State>()(
    persist(() => initialState, {
      name: `finalka.${name}`,
      version: STORAGE_FORMAT_VERSION,
      storage: createJSONStorage(() => forwardingStorage),
      skipHydration: true,
    }),
  );
}
