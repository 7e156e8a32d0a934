import { i18n } from '@/presentation/i18n';
import { clearTemporaryPdfs } from '@/services/pdfFiles';
import { resetPersistedStores } from './persistedStore';
import { useHistoryStore } from './useHistoryStore';
import { showToast } from './useToastStore';

export async function deleteAllData() {
  // A reset is written through, so it comes before the keys are removed.
  resetPersistedStores();
  clearTemporaryPdfs();
  try {
    await useHistoryStore.getState().clear();
    showToast(i18n.t('settings.deleteAll.done'));
  } catch {
    showToast(i18n.t('settings.deleteAll.failed'));
  }
}
