// Creates zustand stores that are saved on the device in a versioned format.
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage, loadDeviceStorage } from './deviceStorage.ts';

export interface PersistenceOptions<State> {
  name: string;
  /** Increment it, and add `migrate`, whenever the stored format changes. */
  version: number;
  migrate?: (storedState: unknown, storedVersion: number) => Partial<State>;
  partialize?: (state: State) => Partial<State>;
}

const hydrators: (() => Promise<void>)[] = [];

/** `await store.setState(…)` resolves once the state is on disk. */
export function createPersistedStore<State extends object>(
  initialState: State,
  options: PersistenceOptions<State>
) {
  const store = create<State>()(
    persist(() => initialState, {
      ...options,
      storage: createJSONStorage<Partial<State>>(() => deviceStorage),
    })
  );
  hydrators.push(store.persist.rehydrate);
  return store;
}

export async function hydratePersistedStores(): Promise<void> {
  await loadDeviceStorage();
  await Promise.all(hydrators.map(hydrate => hydrate()));
}
