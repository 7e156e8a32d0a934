import { backspace, callFunction, clear, closeBracket, moveCaret, powerOfTen, type } from './editing';

// A key shows a `label` (rich text) or an `icon`, and either makes an `edit` or turns to a `page`.
const typing = (label, before = label, after = '') => ({
  label,
  edit: (field) => type(field, before, after),
});
const calling = (name, label = name) => ({ label, edit: (field) => callFunction(field, name) });
const each = (ids, keyOf) => Object.fromEntries(ids.map((id) => [id, keyOf(id)]));

const NAMED_FUNCTIONS =
  'sin cos tan sec csc cot asin acos atan asec acsc acot sinh cosh tanh asinh acosh atanh ln log sgn';

const KEYS = {
  ...each([...'0123456789'], (digit) => ({ ...typing(digit), spoken: digit, look: 'card' })),
  ...each([...'abcdefghijklmnopqrstuvwxyz'], (name) => ({ ...typing(`$${name}$`, name), spoken: name })),
  ...each(NAMED_FUNCTIONS.split(' '), calling),
  point: { ...typing('.'), look: 'card' },
  decimalComma: { ...typing(','), look: 'card' },
  comma: typing(','),
  semicolon: typing(';'),
  plus: typing('+'),
  minus: typing('−', '-'),
  times: typing('×', '*'),
  divide: typing('÷', '/'),
  equals: typing('='),
  percent: typing('%'),
  factorial: typing('!'),
  open: typing('('),
  close: { label: ')', edit: closeBracket },
  pi: typing('$\\pi$', 'π'),
  infinity: typing('$\\infty$', '∞'),
  square: typing('$x^2$', '^2'),
  power: typing('$x^n$', '^(', ')'),
  exp: typing('$e^x$', 'e^(', ')'),
  tenTo: { label: '$10^n$', edit: powerOfTen },
  sqrt: { ...calling('sqrt'), icon: 'square-root' },
  cbrt: calling('cbrt'),
  abs: calling('abs', '$|x|$'),
  log2: calling('log2', 'log$_2$'),
  clear: { label: 'AC', edit: clear },
  backspace: { icon: 'backspace-outline', edit: backspace, repeats: true },
  left: { icon: 'chevron-left', edit: (field) => moveCaret(field, -1), repeats: true },
  right: { icon: 'chevron-right', edit: (field) => moveCaret(field, 1), repeats: true },
  main: { label: '123', page: 'main' },
  functions: { label: '$f$…', page: 'functions' },
  letters: { label: 'abc', page: 'letters' },
  keyboard: { icon: 'keyboard-outline', command: 'swapKeyboard' },
  next: { icon: 'keyboard-tab', look: 'accent', command: 'next' },
};

const BY_SEPARATOR = {
  '.': { decimal: 'point', separator: 'comma' },
  ',': { decimal: 'decimalComma', separator: 'semicolon' },
};

export function keyOf(name, decimalSep) {
  const id = BY_SEPARATOR[decimalSep][name] ?? name;
  return { id, ...KEYS[id] };
}
