import { arithmeticOf } from './index.js';

const VALUES = [NaN, -Infinity, -250, -3, -2, -0.01, -0, 0, 0.01, 2, 3, 250, Infinity];

test.each(['lt', 'le', 'gt', 'ge'])('%s orders decimals as it does doubles', (name) => {
  const outcomesIn = (ar) => VALUES.map((a) => VALUES.map((b) => ar[name](ar.from(a), ar.from(b))));
  expect(outcomesIn(arithmeticOf('hp32'))).toEqual(outcomesIn(arithmeticOf('double')));
});

test.each([0, 0.03125, 0.5, 1, 4, 125])('isMagnitudeBelow agrees with double for ratio %d', (ratio) => {
  const operands = [...VALUES, 1.5, 7, 11, 12, 13];
  const getResults = (ar) =>
    operands.map((value) =>
      operands.map((reference) => ar.isMagnitudeBelow(ar.from(value), ar.from(ratio), ar.from(reference))),
    );
  expect(getResults(arithmeticOf('hp32'))).toEqual(getResults(arithmeticOf('double')));
});
