import { translatorFor } from './i18n.js';

test('plurals work where there is no Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  const counted = ['en', 'es'].flatMap((language) =>
    [1, 7].map((count) => translatorFor(language)('catalog.count', { count })),
  );
  Intl.PluralRules = PluralRules;
  expect(counted).toEqual(['1 method', '7 methods', '1 método', '7 métodos']);
});
