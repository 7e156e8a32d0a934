import { getLocales } from 'expo-localization';
import { DEFAULT_SETTINGS } from '@/constants/settings';
import { locales } from '@content/locales';

/** The settings of a first launch: the device's separator, and the first of its languages that we speak. */
export function deviceSettings() {
  const preferred = getLocales();
  const spoken = preferred.find(({ languageCode }) => languageCode in locales);
  return {
    ...DEFAULT_SETTINGS,
    language: spoken?.languageCode ?? DEFAULT_SETTINGS.language,
    decimalSep: preferred[0].decimalSeparator === ',' ? ',' : '.',
  };
}
