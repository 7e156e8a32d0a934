import { create } from 'zustand';
import { i18n } from '@/presentation/i18n';
import { clearTemporaryPdfs } from '@/services/pdfFiles';
import { resetPersistedStores } from './persistedStore';
import { useHistoryStore } from './useHistoryStore';
import { showToast } from './useToastStore';

/** Counts the deletions, so that a tab which stays mounted can be keyed by it and start afresh. */
export const useDeletionCount = create(() => 0);

export async function deleteAllData() {
  // A reset is written through, so it comes before the keys are removed.
  resetPersistedStores();
  clearTemporaryPdfs();
  useDeletionCount.setState((count) => count + 1);
  try {
    await useHistoryStore.getState().clear();
    showToast(i18n.t('settings.deleteAll.done'));
  } catch {
    showToast(i18n.t('settings.deleteAll.failed'));
  }
}
