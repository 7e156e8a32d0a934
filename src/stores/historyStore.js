import { create } from 'zustand';
import { i18n } from '@/presentation/i18n';
import { couldNotSave, showToast } from './useToastStore';

export const UNDO_MS = 5000;

const newestFirst = (entries) =>
  [...entries].sort((a, b) => (a.createdAt < b.createdAt) - (a.createdAt > b.createdAt));
const without = (id, items) => items.filter((item) => item.id !== id);

/**
 * The list of saved work, kept in step with an archive. `trash` holds what Undo can still bring back.
 * An action that fails says so in a toast, and gives undefined.
 */
export function createHistoryStore(archive) {
  const store = create(() => ({
    status: 'loading',
    entries: [],
    saving: [],
    trash: [],
    load,
    save,
    read,
    annotate,
    remove,
    undo,
    clear,
  }));
  const { getState: get, setState: set } = store;
  const isInTrash = ({ id }) => get().trash.some((entry) => entry.id === id);
  let undoTimer;

  // A row that was deleted while it was being written stays in the trash, as it was written.
  function show(entry) {
    const { entries, trash } = get();
    if (isInTrash(entry)) set({ trash: [...without(entry.id, trash), entry] });
    else set({ entries: newestFirst([entry, ...without(entry.id, entries)]) });
    return entry;
  }

  async function load() {
    try {
      const { entries, complete } = await archive.list((first) => set({ entries: newestFirst(first) }));
      const kept = entries.filter((entry) => !isInTrash(entry));
      set({ entries: newestFirst(kept), status: complete ? 'ready' : 'failed' });
    } catch {
      set({ status: 'failed' });
    }
  }

  async function save(record) {
    set(({ saving, trash }) => ({ saving: [...saving, record], trash: without(record.id, trash) }));
    const entry = await archive.save(record).then(show, couldNotSave);
    set(({ saving }) => ({ saving: without(record.id, saving) }));
    return entry;
  }

  function read(id) {
    return archive.open(id).catch(() => showToast(i18n.t('history.couldNotOpen')));
  }

  function annotate(id, changes) {
    return archive
      .annotate(id, { ...changes, updatedAt: new Date().toISOString() })
      .then((entry) => entry && show(entry), couldNotSave);
  }

  function takeTrash() {
    const { trash } = get();
    clearTimeout(undoTimer);
    set({ trash: [] });
    return trash;
  }

  function putInTrash(entry) {
    set(({ entries, trash }) => ({ entries: without(entry.id, entries), trash: [...trash, entry] }));
    clearTimeout(undoTimer);
    // What a failed purge leaves is swept at the next launch.
    undoTimer = setTimeout(() => Promise.allSettled(takeTrash().map(archive.purge)), UNDO_MS);
  }

  async function remove(id) {
    const entry = get().entries.find((listed) => listed.id === id);
    if (!entry) return;
    putInTrash(entry);
    await archive.remove(id).catch(() => {
      set(({ trash }) => ({ trash: without(id, trash) }));
      show(entry);
      showToast(i18n.t('history.couldNotDelete'));
    });
  }

  async function restore(entry) {
    const restored = await archive.restore(entry).then(show, couldNotSave);
    if (!restored) putInTrash(entry);
  }

  function undo() {
    return Promise.all(takeTrash().map(restore));
  }

  function clear() {
    takeTrash();
    return archive.clear().finally(load);
  }

  return store;
}
