import { DEFAULT_SETTINGS } from '@/constants/settings';
import { memoryStorage } from '../../dev/testing/memoryStorage';

const KEY = 'iterand/store/settings';
const AMERICAN = [{ languageCode: 'en', decimalSeparator: '.' }];

jest.useFakeTimers();

async function launch(storage, locales = AMERICAN) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => storage);
  require('expo-localization').getLocales.mockReturnValue(locales);
  const { useSettingsStore } = require('./useSettingsStore');
  await require('./persistedStore').persistedStoresLoaded();
  return useSettingsStore.getState();
}

test("a first launch takes the device's separator and the first of its languages that the app speaks", async () => {
  const { settings } = await launch(memoryStorage(), [
    { languageCode: 'ca', decimalSeparator: ',' },
    { languageCode: 'es' },
    ...AMERICAN,
  ]);
  expect(settings).toEqual({ ...DEFAULT_SETTINGS, language: 'es', decimalSep: ',' });
});

test('a change outlives a restart, and the wording follows it', async () => {
  const storage = memoryStorage();
  (await launch(storage)).change({ language: 'es', displayDigits: 12 });
  expect((await launch(storage)).settings).toEqual({
    ...DEFAULT_SETTINGS,
    language: 'es',
    displayDigits: 12,
  });
  expect(require('@/presentation/i18n').i18n.t('common.back')).toBe('Atrás');
});

test('a stored value that makes no sense gives way to its default', async () => {
  const stored = JSON.stringify({ settings: { displayDigits: 900, language: 'tlh', theme: 'dark' } });
  expect((await launch(memoryStorage([[KEY, stored]]))).settings).toEqual({
    ...DEFAULT_SETTINGS,
    theme: 'dark',
  });
});

test.each(['beforeRead', 'beforeWrite'])(
  'a storage that fails %s says so, and keeps what it had',
  async (hook) => {
    const storage = memoryStorage([[KEY, '{"settings":{"theme":"dark"}}']]);
    storage.hooks[hook] = () => {
      throw new Error('The storage failed');
    };
    (await launch(storage)).change({ displayDigits: 9 });
    await jest.advanceTimersByTimeAsync(1);
    expect(require('./useToastStore').useToastStore.getState().text).toBe('Could not save');
    expect(storage.items.get(KEY)).toBe('{"settings":{"theme":"dark"}}');
  },
);
