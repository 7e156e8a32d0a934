import { fileNameOf, runningTitleOf } from './titles.js';

test.each([
  ['Tarea 3, número 2', 'Tarea 3, número 2.pdf'],
  ['../f(x)=1/x: "why?"\n100%', 'f(x)=1 x why 100.pdf'],
  ['sheet.PDF', 'sheet.pdf'],
  ['???', 'Iterand.pdf'],
])('%j is shared as %j', (title, name) => {
  expect(fileNameOf(title)).toBe(name);
});

test('a long title is shortened between characters, to a name that a file system takes', () => {
  const name = fileNameOf('📐'.repeat(5000));
  expect(name).toMatch(/^(📐)+\.pdf$/u);
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  expect(runningTitleOf('📐'.repeat(5000))).toMatch(/^(📐){120}…$/u);
});
