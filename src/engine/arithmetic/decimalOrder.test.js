import { arithmeticOf } from './index.js';

const VALUES = [NaN, -Infinity, -250, -3, -2, -0.01, -0, 0, 0.01, 2, 3, 250, Infinity];

test.each(['lt', 'le', 'gt', 'ge'])('%s orders decimals as it does doubles', (name) => {
  const outcomesIn = (ar) => VALUES.map((a) => VALUES.map((b) => ar[name](ar.from(a), ar.from(b))));
  expect(outcomesIn(arithmeticOf('hp32'))).toEqual(outcomesIn(arithmeticOf('double')));
});
