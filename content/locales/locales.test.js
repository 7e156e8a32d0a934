import { locales } from './index.js';

const entriesOf = (tree, path = '') =>
  typeof tree === 'string'
    ? [[path, tree]]
    : Object.entries(tree).flatMap(([key, branch]) => entriesOf(branch, path ? `${path}.${key}` : key));

const placeholdersOf = (text) => [...new Set(text.match(/{{\w+/g))].sort();

const english = new Map(entriesOf(locales.en));
const spanish = new Map(entriesOf(locales.es));
// Spanish has a plural form for millions that English lacks.
const inEnglish = (key) => (english.has(key) ? key : key.replace(/_many$/, '_other'));

test('both languages have the same keys', () => {
  expect([...new Set([...spanish.keys()].map(inEnglish))].sort()).toEqual([...english.keys()].sort());
});

test('every Spanish plural has its form for millions', () => {
  const plurals = [...spanish.keys()].filter((key) => key.endsWith('_other'));
  expect(plurals.filter((key) => !spanish.has(key.replace(/_other$/, '_many')))).toEqual([]);
});

test('both languages fill the same placeholders', () => {
  const differing = [...spanish].filter(
    ([key, text]) =>
      String(placeholdersOf(text)) !== String(placeholdersOf(english.get(inEnglish(key)) ?? '')),
  );
  expect(differing).toEqual([]);
});
