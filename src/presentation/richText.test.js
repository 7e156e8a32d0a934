import * as fc from 'fast-check';

import { piecesOf, plain } from './richText.js';

test('splits words from mathematics', () => {
  expect(piecesOf('Start $x_0$ and $\\frac{a}{b}$')).toEqual([
    { text: 'Start ' },
    { tex: 'x_0' },
    { text: ' and ' },
    { tex: '\\frac{a}{b}' },
  ]);
});

test('a lone dollar or backslash is text', () => {
  expect(piecesOf('5$ a\\b')).toEqual([{ text: '5$ a\\b' }]);
});

test('whatever a student types stays text, also between two formulas', () => {
  const typed = fc.string({ unit: fc.constantFrom('$', '\\', 'a', '{', '\n', 'ñ'), minLength: 1 });
  fc.assert(
    fc.property(typed, (text) => {
      expect(piecesOf(`$x$${plain(text)}$y$`)).toEqual([{ tex: 'x' }, { text }, { tex: 'y' }]);
    }),
    { seed: 1 },
  );
});
