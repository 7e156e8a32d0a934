import { refuse } from './inputError.js';
import { refuseSymbol, separateCapitals, splitWord } from './names.js';

const LOOKALIKES = {
  '+': '+＋',
  '-': '-−–—‐‑',
  '*': '*×·⋅∙•∗',
  '/': '/÷∕⁄',
  '^': '^ˆ',
  '=': '=',
  '|': '|∣',
  ';': ';',
  open: '([{',
  close: ')]}',
};
const SIGNS = new Map([
  ...Object.entries(LOOKALIKES).flatMap(([kind, signs]) => [...signs].map((name) => [name, { kind, name }])),
  ['π', { kind: 'constant', name: 'pi' }],
  ['√', { kind: 'radical', name: 'sqrt' }],
  ['∛', { kind: 'radical', name: 'cbrt' }],
]);
const SYMBOLIC_SIGNS = new Map([
  ['!', { kind: '!', name: '!' }],
  ['∞', { kind: 'constant', name: 'inf' }],
]);

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';
const ACCENTED_LETTERS = 'áéíóúñÁÉÍÓÚÑ';
const EXPONENT = /[+\-−–]?\d+/y;
const SUPERSCRIPT = /[⁺⁻]?[⁰¹²³⁴⁵⁶⁷⁸⁹]+/y;
const SPACE = /[\s\u200b-\u200f\u2060-\u2062]+/y;
// "log2(x)" and "log_2 x" name a base, while "log2" and "log2x" are logarithms of 2 and 2x.
const LOG_BASE = /_\d+|[₀-₉]+|\d+(?=\s*[([{]|\s+[a-z\d])/iy;

function matchAt(pattern, text, position) {
  pattern.lastIndex = position;
  return pattern.exec(text)?.[0];
}

const plainDigits = (text, digits) =>
  text.replace(/\D/g, (sign) => (digits.includes(sign) ? digits.indexOf(sign) : ''));

// Numbers and words, which are most of any text, are scanned by hand: patterns are slow on Hermes.
const isDigit = (character) => character >= '0' && character <= '9';
const isLetter = (character) =>
  character > 'z'
    ? ACCENTED_LETTERS.includes(character)
    : character >= 'a' || (character >= 'A' && character <= 'Z');

function runAt(belongs, text, position) {
  let end = position;
  while (end < text.length && belongs(text[end])) end++;
  return text.slice(position, end);
}

/** The number that starts here, if one does. Its name is in one plain form, such as 0.5e-3. */
function numberAt(text, position, decimalSep) {
  let name = runAt(isDigit, text, position);
  let end = position + name.length;
  if (text[end] === '.' || text[end] === decimalSep) {
    const decimals = runAt(isDigit, text, end + 1);
    if (decimals) name = (name || '0') + '.' + decimals;
    if (decimals || text[end] === '.') end += 1 + decimals.length;
  }
  if (!name) return null;
  const exponent = (text[end] === 'e' || text[end] === 'E') && matchAt(EXPONENT, text, end + 1);
  if (exponent) {
    name += `e${exponent.replace('+', '').replace(/[−–]/, '-')}`;
    end += 1 + exponent.length;
  }
  return { name, length: end - position };
}

/** Cuts text into tokens `{ kind, name, position, end }`, from `start` on. The last has the kind "end". */
export function tokenize(text, start, options) {
  const { decimalSep = '.', symbolic } = options;
  const tokens = [];
  let position = start;
  let typed;
  const take = (kind, name, length) => tokens.push({ kind, name, position, end: (position += length) });

  function takeWord(word) {
    for (const token of splitWord(word, position, text[position + word.length] === '(', options))
      tokens.push(token);
    position += word.length;
    const base = tokens[tokens.length - 1].name === 'log' && matchAt(LOG_BASE, text, position);
    if (base) take('base', plainDigits(base, SUBSCRIPT_DIGITS), base.length);
  }

  function takeSuperscript(exponent) {
    take('^', 'superscript', 0);
    if (exponent[0] === '⁻') take('-', '-', 0);
    take('number', plainDigits(exponent, SUPERSCRIPT_DIGITS), exponent.length);
  }

  while (position < text.length) {
    const character = text[position];
    const sign = SIGNS.get(character) ?? (symbolic && SYMBOLIC_SIGNS.get(character));
    if (character === '*' && text[position + 1] === '*') take('^', '**', 2);
    else if (sign) take(sign.kind, sign.name, 1);
    else if (character === ' ') position++;
    else if (isLetter(character)) takeWord(runAt(isLetter, text, position));
    else if ((typed = numberAt(text, position, decimalSep))) take('number', typed.name, typed.length);
    else if ((typed = matchAt(SPACE, text, position))) position += typed.length;
    else if ((typed = matchAt(SUPERSCRIPT, text, position))) takeSuperscript(typed);
    else if (character === ',' && decimalSep === '.') take(';', ',', 1);
    else if (character === ',') refuse('strayComma', { position, hint: { key: 'input.semicolonHint' } });
    else if (character === '.') refuse('strayPoint', { position });
    else refuseSymbol(String.fromCodePoint(text.codePointAt(position)), position, options);
  }
  take('end', '', 0);
  if (symbolic) separateCapitals(tokens, text);
  return tokens;
}
