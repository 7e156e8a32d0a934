import { Decimal } from 'decimal.js';
import * as fc from 'fast-check';
import { numeralOf, roundedAt, truncatedAt, withDecimals } from './numeral.js';

// These digits make halves and long carries common.
const digits = fc.string({ unit: fc.constantFrom(...'0145999'), minLength: 1, maxLength: 30 });
const values = fc
  .tuple(fc.constantFrom('', '-'), digits, fc.integer({ min: -24, max: 24 }))
  .map(([sign, figures, exponent]) => new Decimal(`${sign}0.${figures}e${exponent}`));

test.each([
  ['rounds', roundedAt, Decimal.ROUND_HALF_UP],
  ['truncates', truncatedAt, Decimal.ROUND_DOWN],
])('a numeral %s as decimal.js does', (_, cutAt, mode) => {
  fc.assert(
    fc.property(values, fc.nat(20), (value, place) => {
      expect(withDecimals(cutAt(numeralOf(String(value)), place), place)).toBe(
        value.abs().toFixed(place, mode),
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
