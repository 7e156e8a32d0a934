// Each edit takes a field's `{ text, start, end }`, where start and end bound its selection, and gives the next.
import { SPELLINGS } from '@/engine/expression/functions';

const NAMES = [...SPELLINGS.keys()].sort((a, b) => b.length - a.length).join('|');
const NAME_BEFORE = new RegExp(`(?:${NAMES}|pi)$`, 'i');
const OPENING_BEFORE = new RegExp(`(?:${NAMES}|[√^])?\\($`, 'i');

const count = (text, sign) => text.split(sign).length - 1;
const withCaret = (text, caret) => ({ text, start: caret, end: caret });

/** Puts `before` and `after` in place of the selection, with the caret between them. */
export const type = ({ text, start, end }, before, after = '') =>
  withCaret(text.slice(0, start) + before + after + text.slice(end), start + before.length);

export function callFunction(field, name) {
  // Without the space, "a" and "sin" would run together into the arcsine.
  const followsLetter = /[a-z]/i.test(field.text[field.start - 1] ?? '');
  return type(field, `${followsLetter ? ' ' : ''}${name}(`, ')');
}

export function powerOfTen(field) {
  const followsValue = /[\w.)π!]/.test(field.text[field.start - 1] ?? '');
  return type(field, followsValue ? '*10^(' : '10^(', ')');
}

/** Steps over a bracket that a key has closed already. */
export function closeBracket(field) {
  const { text, start, end } = field;
  const isClosed = start === end && text[end] === ')' && count(text, ')') >= count(text, '(');
  return isClosed ? withCaret(text, end + 1) : type(field, ')');
}

export function moveCaret({ text, start, end }, step) {
  if (start !== end) return withCaret(text, step < 0 ? start : end);
  return withCaret(text, Math.min(Math.max(start + step, 0), text.length));
}

function withoutCloser(text, from) {
  if (count(text, ')') < count(text, '(')) return text;
  let depth = 0;
  for (let index = from; index < text.length; index++) {
    if (text[index] === '(') depth++;
    if (text[index] === ')' && depth-- === 0) return text.slice(0, index) + text.slice(index + 1);
  }
  return text;
}

/** Takes the selection, a whole name, an opening bracket with its name and its partner, or one character. */
export function backspace(field) {
  const { text, start, end } = field;
  if (start !== end || start === 0) return type(field, '');
  const before = text.slice(0, start);
  const opening = OPENING_BEFORE.exec(before)?.[0];
  const taken = opening ?? NAME_BEFORE.exec(before)?.[0] ?? [...before].pop();
  return type({ text: opening ? withoutCloser(text, end) : text, start: start - taken.length, end }, '');
}

export const clear = () => ({ text: '', start: 0, end: 0 });
