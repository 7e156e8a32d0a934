import { create } from 'zustand';
import { i18n } from '@/presentation/i18n';
import { jsonStorage } from '@/services/storage/jsonStorage';
import { showToast } from './useToastStore';

const stores = [];

/**
 * A small zustand store that outlives the app, and that Delete all data puts back to `initial()`.
 * `initial()` gives its data, which must be JSON, and `actions(set, get)` its functions.
 */
export function createPersistedStore(name, initial, actions) {
  const key = `store/${name}`;
  const store = create((set, get) => ({ ...initial(), ...actions(set, get) }));
  const write = (state) =>
    jsonStorage.write(key, state).catch(() => showToast(i18n.t('common.couldNotSave')));

  const loaded = jsonStorage.read(key).then(
    (saved) => {
      store.setState({ ...saved });
      store.subscribe(write);
    },
    // What could not be read is not written over.
    () => store.subscribe(() => showToast(i18n.t('common.couldNotSave'))),
  );

  stores.push({ loaded, reset: () => store.setState(initial()) });
  return store;
}

export const persistedStoresLoaded = () => Promise.all(stores.map(({ loaded }) => loaded));

export const resetPersistedStores = () => stores.forEach(({ reset }) => reset());
