import { i18n } from '@/presentation/i18n';
import { clearTemporaryPdfs } from '@/services/pdfFiles';
import { resetPersistedStores } from './persistedStore';
import { useHistoryStore } from './useHistoryStore';
import { useRecordStore } from './useRecordStore';
import { showToast } from './useToastStore';

export async function deleteAllData() {
  // A reset is written through, so it comes before the keys are removed.
  resetPersistedStores();
  useRecordStore.setState({ record: null });
  clearTemporaryPdfs();
  try {
    await useHistoryStore.getState().clear();
    showToast(i18n.t('settings.deleteAll.done'));
  } catch {
    showToast(i18n.t('settings.deleteAll.failed'));
  }
}
