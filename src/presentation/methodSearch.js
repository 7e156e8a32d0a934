import { locales } from '../../content/locales/index.js';
import { methods } from '../engine/methods/catalog.js';

const wordsOf = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[a-z\u0370-\u1fff\u3040-\ud7ff]+|\d+/g) ?? [];

// Courses mix the two languages, so a method answers to its names in both, and to "method of" and the like.
const namesOf = ({ id, category }) =>
  Object.values(locales).flatMap(({ catalog, [category]: area }) =>
    wordsOf([area[id].name, area[id].aliases, area.title, area.chip, catalog.commonWords].join(' ')),
  );

let names;

/** The methods, in catalog order, in whose names every word of the query starts a word. */
export function searchMethods(query) {
  const typed = wordsOf(query);
  if (typed.length === 0) return methods;
  names ??= methods.map(namesOf);
  return methods.filter((_, index) =>
    typed.every((word) => names[index].some((name) => name.startsWith(word))),
  );
}
