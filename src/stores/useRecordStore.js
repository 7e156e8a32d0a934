import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

/** Gives a run or a symbolic entry the identity under which it can be saved. A record stays as it is. */
export function recordOf(work, kind) {
  if (work.id) return work;
  const now = new Date().toISOString();
  return { ...work, id: randomUUID(), kind, title: null, notes: '', createdAt: now, updatedAt: now };
}

/** The record that Result and PDF Preview show. */
export const useRecordStore = create((set) => ({
  record: null,
  open: (work, kind) => set({ record: recordOf(work, kind) }),
  annotate: (changes) =>
    set(({ record }) => ({ record: { ...record, ...changes, updatedAt: new Date().toISOString() } })),
}));
