import { backspace, callFunction, closeBracket, moveCaret, powerOfTen, type } from './editing';

// One bar marks the caret, and two a selection.
function after(marked, edit, ...details) {
  const start = marked.indexOf('|');
  const end = Math.max(start, marked.lastIndexOf('|') - 1);
  const next = edit({ text: marked.replaceAll('|', ''), start, end }, ...details);
  return `${next.text.slice(0, next.start)}|${next.text.slice(next.end)}`;
}

test('types at the caret, or over the selection', () => {
  expect(after('x|+1', type, '2')).toBe('x2|+1');
  expect(after('x+|100|', type, '7')).toBe('x+7|');
});

test('functions and powers open brackets around the caret', () => {
  expect(after('2|+1', callFunction, 'sin')).toBe('2sin(|)+1');
  expect(after('a|', callFunction, 'sin')).toBe('a sin(|)');
  expect(after('x|', type, '^(', ')')).toBe('x^(|)');
  expect(after('5|', powerOfTen)).toBe('5*10^(|)');
  expect(after('|1e-6|', powerOfTen)).toBe('10^(|)');
});

test('a closing bracket is typed only where one is missing', () => {
  expect(after('sin(x|)', closeBracket)).toBe('sin(x)|');
  expect(after('sin((x|)', closeBracket)).toBe('sin((x)|)');
});

test('the caret stops at both ends, and leaves a selection by its side', () => {
  expect(after('|x', moveCaret, -1)).toBe('|x');
  expect(after('x|', moveCaret, 1)).toBe('x|');
  expect(after('1|23|4', moveCaret, -1)).toBe('1|234');
  expect(after('1|23', moveCaret, 1)).toBe('12|3');
});

test.each([
  ['|x', '|x'],
  ['12|3', '1|3'],
  ['1|23|4', '1|4'],
  ['2sin(|)+1', '2|+1'],
  ['xarcsen|', 'x|'],
  ['x^(|)', 'x|'],
  ['2(|)', '2|'],
  ['ln(|(x+1)x)-2', '|(x+1)x-2'],
  ['cos((|x)', 'cos(|x)'],
  ['x😀|', 'x|'],
])('backspace turns %s into %s', (before, expected) => expect(after(before, backspace)).toBe(expected));
