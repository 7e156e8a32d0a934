import { DIGITS_RANGE, SETTING_CHOICES } from '@/constants/settings';
import { i18n } from '@/presentation/i18n';
import { deviceSettings } from '@/services/deviceSettings';
import { createPersistedStore } from './persistedStore';

const isValid = ([name, value]) =>
  name === 'displayDigits'
    ? Number.isInteger(value) && value >= DIGITS_RANGE.min && value <= DIGITS_RANGE.max
    : SETTING_CHOICES[name]?.includes(value);

export const useSettingsStore = createPersistedStore(
  'settings',
  () => ({ settings: deviceSettings() }),
  (set) => ({ change: (changes) => set(({ settings }) => ({ settings: { ...settings, ...changes } })) }),
  ({ settings }) => ({
    settings: { ...deviceSettings(), ...Object.fromEntries(Object.entries({ ...settings }).filter(isValid)) },
  }),
);

function followLanguage({ settings }) {
  if (i18n.language !== settings.language) i18n.changeLanguage(settings.language);
}

followLanguage(useSettingsStore.getState());
useSettingsStore.subscribe(followLanguage);
