import { toLocal, toNeutral } from './separator.js';

test.each([
  [',', '5. + ,5', '5. + .5'],
  [',', 'log(1,5; 2)', 'log(1.5; 2)'],
  ['.', 'log(1.5, 2)', 'log(1.5; 2)'],
  [',', 'x = 0,5; y = log(x; 2)', 'x = 0.5; y = log(x; 2)'],
  ['.', 'x = 0.5; y = log(x, 2)', 'x = 0.5; y = log(x; 2)'],
])('with %j, %s is stored as %s and comes back', (decimalSep, local, neutral) => {
  expect(toNeutral(local, decimalSep)).toBe(neutral);
  expect(toLocal(neutral, decimalSep)).toBe(local);
});

test('texts are rewritten at any depth, and nothing else is', () => {
  expect(toNeutral({ A: [['1,5']], at: null, n: 2.5 }, ',')).toEqual({ A: [['1.5']], at: null, n: 2.5 });
});
