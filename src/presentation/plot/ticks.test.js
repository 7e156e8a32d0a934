import * as fc from 'fast-check';
import { ticksOf } from './ticks.js';

const room = { length: 260, spacing: 56, extentOf: (label) => 7 * label.length + 12, decimalSep: '.' };
const labelsOf = (axis, range, changes) =>
  ticksOf(axis, range, { ...room, ...changes }).map(({ label }) => label);
const valueOf = (label) =>
  Number(
    label
      .replace('−', '-')
      .replace(/^(-?)10\$/, '$11×10$$')
      .replace(/×10\$\^{(.*)}\$/, 'e$1'),
  );

test('ticks follow the decimal separator and use a true minus', () => {
  expect(labelsOf({}, [-1.1, 1.1], { decimalSep: ',' })).toEqual(['−1,0', '−0,5', '0', '0,5', '1,0']);
});

test('years are written whole', () => {
  expect(labelsOf({}, [1978, 2022])).toEqual(['1980', '1990', '2000', '2010', '2020']);
});

test('an axis of iterations has no fractions', () => {
  expect(labelsOf({ integer: true }, [0.8, 3.2])).toEqual(['1', '2', '3']);
});

test('a log axis is marked in decades, or in plain values within one', () => {
  const upright = { extentOf: () => 20 };
  expect(labelsOf({ log: true }, [-16.5, 0.5], upright).map(valueOf)).toEqual([1e-15, 1e-10, 1e-5, 1]);
  expect(labelsOf({ log: true }, [0.2, 0.8], upright)).toEqual(['2', '3', '4', '5', '6']);
});

test('at any place and depth, labels keep apart and name the value at which they stand', () => {
  const centres = fc.double({ min: -10, max: 10, noNaN: true });
  const property = fc.property(
    centres,
    fc.integer({ min: -40, max: 40 }),
    fc.double({ min: -11, max: 1, noNaN: true }),
    (digits, power, depth) => {
      const span = 10 ** (power + depth);
      const range = [digits * 10 ** power, digits * 10 ** power + span];
      const ticks = ticksOf({}, range, room);
      expect(ticks.length).toBeGreaterThan(0);
      ticks.forEach(({ at, label }, i) => {
        expect(Math.abs(valueOf(label) - at) / span).toBeLessThan(0.002);
        if (i === 0) return;
        const needed = (room.extentOf(label) + room.extentOf(ticks[i - 1].label)) / 2;
        expect(((at - ticks[i - 1].at) / span) * room.length).toBeGreaterThan(needed - 1);
      });
    },
  );
  fc.assert(property, { seed: 11, numRuns: 1000 });
});
