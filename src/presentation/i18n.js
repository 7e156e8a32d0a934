import { createInstance } from 'i18next';
import { locales } from '../../content/locales/index.js';

export const i18n = createInstance();

i18n.init({
  resources: { en: { translation: locales.en }, es: { translation: locales.es } },
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  // Text is escaped where it becomes HTML or TeX, which is the only place that knows how.
  interpolation: { escapeValue: false },
});

export const translatorFor = (language) => i18n.getFixedT(language);
