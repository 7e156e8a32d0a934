import { i18n } from '@/presentation/i18n';
import { deviceSettings } from '@/services/deviceSettings';
import { createPersistedStore } from './persistedStore';

export const useSettingsStore = createPersistedStore(
  'settings',
  () => ({ settings: deviceSettings() }),
  (set) => ({ change: (changes) => set(({ settings }) => ({ settings: { ...settings, ...changes } })) }),
);

function followLanguage({ settings }) {
  if (i18n.language !== settings.language) i18n.changeLanguage(settings.language);
}

followLanguage(useSettingsStore.getState());
useSettingsStore.subscribe(followLanguage);
