import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { saveStateOf, useHistoryStore } from './useHistoryStore';

/** Gives a run or a symbolic entry the identity under which it can be saved. A record stays as it is. */
export function recordOf(work, kind) {
  if (work.id) return work;
  const now = new Date().toISOString();
  return { title: null, notes: '', ...work, id: randomUUID(), kind, createdAt: now, updatedAt: now };
}

/** A screen may still hold a record that has since been given a title or notes somewhere else. */
function upToDate(record) {
  const { title, notes, updatedAt } = [
    useRecordStore.getState().record,
    ...useHistoryStore.getState().entries,
  ]
    .filter((copy) => copy?.id === record.id)
    .reduce((latest, copy) => (copy.updatedAt > latest.updatedAt ? copy : latest), record);
  return { ...record, title, notes, updatedAt };
}

/** Gives the record's entry in History, or undefined. One that is there may lack notes whose write failed. */
export function saveRecord(held) {
  const record = upToDate(held);
  const history = useHistoryStore.getState();
  const isSaved = saveStateOf(record.id)(history) === 'saved';
  return isSaved ? history.annotate(record.id, { notes: record.notes }) : history.save(record);
}

/** The record that Result and PDF Preview show. Once it is saved, its title and notes are written through. */
export const useRecordStore = create((set, get) => ({
  record: null,
  open: (work, kind) => set({ record: upToDate(recordOf(work, kind)) }),
  annotate(changes) {
    const record = { ...get().record, ...changes, updatedAt: new Date().toISOString() };
    const history = useHistoryStore.getState();
    set({ record });
    if (saveStateOf(record.id)(history) !== 'unsaved') history.annotate(record.id, changes);
    // A result can be solved again, but its notes would be lost on leaving the screen.
    else if (changes.notes) history.save(record);
  },
}));
