import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { saveStateOf, useHistoryStore } from './useHistoryStore';

/** Gives a run or a symbolic entry the identity under which it can be saved. A record stays as it is. */
export function recordOf(work, kind) {
  if (work.id) return work;
  const now = new Date().toISOString();
  return { ...work, id: randomUUID(), kind, title: null, notes: '', createdAt: now, updatedAt: now };
}

// A screen may still hold a record that has since been renamed in History.
function asLastSaved(record) {
  const { title, notes, updatedAt } =
    useHistoryStore.getState().entries.find(({ id }) => id === record.id) ?? record;
  return updatedAt > record.updatedAt ? { ...record, title, notes, updatedAt } : record;
}

/** The record that Result and PDF Preview show. Once it is saved, its title and notes are written through. */
export const useRecordStore = create((set, get) => ({
  record: null,
  open: (work, kind) => set({ record: asLastSaved(recordOf(work, kind)) }),
  annotate(changes) {
    const record = { ...get().record, ...changes, updatedAt: new Date().toISOString() };
    const history = useHistoryStore.getState();
    set({ record });
    if (saveStateOf(record.id)(history) !== 'unsaved') history.annotate(record.id, changes);
  },
}));
