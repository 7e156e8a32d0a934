import { SPELLINGS } from './functions.js';
import { refuse } from './inputError.js';

const LONGEST_NAME = Math.max(...[...SPELLINGS.keys()].map((spelling) => spelling.length));
const INFINITY_SPELLINGS = ['inf', 'infty', 'infinity', 'infinito'];

function meaningOf(name, { variables = [], symbolic, imaginary }) {
  if (variables.includes(name)) return { kind: 'variable', name };
  if (SPELLINGS.has(name)) return { kind: 'function', name: SPELLINGS.get(name) };
  if (name === 'e' || name === 'pi' || (imaginary && name === 'i')) return { kind: 'constant', name };
  if (!symbolic) return null;
  if (INFINITY_SPELLINGS.includes(name)) return { kind: 'constant', name: 'inf' };
  return /^[a-z]$/.test(name) ? { kind: 'variable', name } : null;
}

export function refuseSymbol(name, position, { variables = [], symbolic }) {
  const isLetter = /^[a-zα-ω]$/i.test(name) && !symbolic;
  const hint = isLetter ? { key: `input.allowedVariables.${variables.length}`, facts: { name } } : undefined;
  refuse('unknownSymbol', { position, facts: { name }, hint });
}

function longestNameAt(letters, start, options) {
  for (let length = Math.min(LONGEST_NAME, letters.length - start); length > 0; length--) {
    const meaning = meaningOf(letters.slice(start, start + length), options);
    if (meaning) return { kind: meaning.kind, name: meaning.name, length };
  }
  return { kind: 'unknown', name: letters[start], length: 1 };
}

// Where every letter is a variable, "abc" is a product, but "floor" and "erf(" are names that we lack.
function spellsAWord(tokens, isCalled) {
  if (tokens.length < (isCalled ? 3 : 4) || tokens.some((token) => token.name.length > 1)) return false;
  return tokens.some(
    (token, index) => index > 0 && token.name <= tokens[index - 1].name && token.name !== 'e',
  );
}

/** Splits a run of letters such as "xsinx" into names, taking the longest that fits at each place. */
export function splitWord(word, position, isCalled, options) {
  const letters = word.toLowerCase();
  const tokens = [];
  const unknown = [];
  for (let start = 0; start < letters.length;) {
    const { kind, name, length } = longestNameAt(letters, start, options);
    const token = { kind, name, position: position + start, end: position + start + length };
    (kind === 'unknown' ? unknown : tokens).push(token);
    start += length;
  }
  if (unknown.length === 1 && !(isCalled && word.length > 2)) {
    refuseSymbol(word[unknown[0].position - position], unknown[0].position, options);
  }
  if (unknown.length || (options.symbolic && spellsAWord(tokens, isCalled)))
    refuseSymbol(word, position, options);
  return tokens;
}

/** A capital is a letter of its own, as in A = πr². X, Y and Z are taken for slips, unless x, y or z is there too. */
export function separateCapitals(tokens, text) {
  const letters = tokens.filter((token) => token.kind === 'variable');
  const typed = new Set(letters.map((token) => text[token.position]));
  for (const token of letters)
    if (typed.has(token.name) || !'xyz'.includes(token.name)) token.name = text[token.position];
}
