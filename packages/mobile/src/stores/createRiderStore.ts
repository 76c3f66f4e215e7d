// Creates zustand stores for data that belongs to the signed-in rider.
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import {
  createPersistedStore,
  type PersistenceOptions,
} from './createPersistedStore.ts';
import { removeStoredItems } from './deviceStorage.ts';

const NAME_PREFIX = 'rider.';

const resetters: (() => void)[] = [];

/** Without `options`, the state is kept only in memory. */
export function createRiderStore<State extends object>(
  initialState: State
): UseBoundStore<StoreApi<State>>;
export function createRiderStore<State extends object>(
  initialState: State,
  options: PersistenceOptions<State>
): ReturnType<typeof createPersistedStore<State>>;
export function createRiderStore<State extends object>(
  initialState: State,
  options?: PersistenceOptions<State>
) {
  const store: UseBoundStore<StoreApi<State>> = options
    ? createPersistedStore(initialState, {
        ...options,
        name: NAME_PREFIX + options.name,
      })
    : create<State>()(() => initialState);
  resetters.push(() => store.setState(initialState, true));
  return store;
}

/** Also removes the saved state of stores whose module has not been loaded. */
export function clearRiderStores(): Promise<void> {
  resetters.forEach(reset => reset());
  return removeStoredItems(NAME_PREFIX);
}
