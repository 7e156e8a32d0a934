import { createArchive } from '@/services/storage/archive';
import { deviceStorage } from '@/services/storage/deviceStorage';
import { createHistoryStore } from './historyStore';

export const useHistoryStore = createHistoryStore(createArchive(deviceStorage));

/** A selector that gives 'saved', 'saving' or 'unsaved'. */
export const saveStateOf =
  (id) =>
  ({ entries, saving }) => {
    const isThis = (item) => item.id === id;
    if (entries.some(isThis)) return 'saved';
    return saving.some(isThis) ? 'saving' : 'unsaved';
  };
