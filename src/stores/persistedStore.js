import { create } from 'zustand';
import { deviceStorage } from '@/services/storage/deviceStorage';
import { couldNotSave } from './useToastStore';

const stores = [];

/**
 * A small zustand store that outlives the app, and that Delete all data puts back to `initial()`.
 * `initial()` gives its data, which must be JSON, and `actions(set, get)` its functions.
 * `revive(saved)` may weed what was read back.
 */
export function createPersistedStore(name, initial, actions, revive = (saved) => saved) {
  const key = `store/${name}`;
  const store = create((set, get) => ({ ...initial(), ...actions(set, get) }));
  const write = (state) => deviceStorage.write(key, state).catch(couldNotSave);

  const loaded = deviceStorage.read(key).then(
    (saved) => {
      if (saved) store.setState(revive({ ...saved }));
      store.subscribe(write);
    },
    // What could not be read is not written over.
    () => store.subscribe(couldNotSave),
  );

  stores.push({ loaded, reset: () => store.setState(initial()) });
  return store;
}

export const persistedStoresLoaded = () => Promise.all(stores.map(({ loaded }) => loaded));

export const resetPersistedStores = () => stores.forEach(({ reset }) => reset());
