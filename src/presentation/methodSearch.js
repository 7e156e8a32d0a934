import { locales } from '../../content/locales/index.js';
import { methods } from '../engine/methods/catalog.js';

const wordsOf = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[a-z]+|\d+/g) ?? [];

// Courses mix the two languages, so a method answers to its names in both.
const inBothLanguages = (pick) => Object.values(locales).flatMap(pick);

const namesOf = ({ id, category }) =>
  inBothLanguages(({ catalog, [category]: area }) => [
    wordsOf(area[id].name).join(''),
    ...wordsOf([area[id].name, area[id].aliases, area.title, area.chip, catalog.topics[category]].join(' ')),
  ]);

const NAMES = methods.map(namesOf);
const COMMON_WORDS = inBothLanguages(({ catalog }) => wordsOf(catalog.commonWords));

const startsOneOf = (words) => (typed) => words.some((word) => word.startsWith(typed));

/** The words of a query that tell methods apart: "the method of" does not, unless it is all there is. */
function keywordsOf(query) {
  const typed = wordsOf(query);
  const telling = typed.filter((word) => !startsOneOf(COMMON_WORDS)(word));
  return telling.length > 0 ? telling : typed;
}

/** The methods, in catalog order, in whose names every keyword of the query starts a word. */
export function searchMethods(query) {
  if (query.trim() === '') return methods;
  const keywords = keywordsOf(query);
  return methods.filter((_, index) => keywords.length > 0 && keywords.every(startsOneOf(NAMES[index])));
}
