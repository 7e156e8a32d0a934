import { createPersistedStore } from './persistedStore';

/** What was last typed into each form, by the form's id, as neutral text. */
export const useDraftStore = createPersistedStore(
  'drafts',
  () => ({ drafts: {} }),
  (set) => ({ keep: (id, draft) => set(({ drafts }) => ({ drafts: { ...drafts, [id]: draft } })) }),
);
