import { has, isPositiveSymbol, isReciprocal, lettersOf, partsOf } from '../core/index.js';
import { nonZeroFactors } from '../domain.js';
import { written } from '../notation.js';
import { toSinesAndCosines } from '../simplify/index.js';
import { remark } from '../steps.js';
import { breaksPeriodically } from './definite/interval.js';

/** The factors that `e` divides by, of those that can be 0. */
const divisorsOf = (e) => nonZeroFactors(partsOf(e, isReciprocal).map(({ args }) => args[0]));

/** Remarks on what an answer takes for granted, beyond what the integrand does. */
export function provisos({ f, x, bounds }, value) {
  const letters = lettersOf(x, f, ...(bounds ?? []));
  const [given, needed] = [toSinesAndCosines(f), value].map((e) =>
    e && letters.length ? divisorsOf(e) : [],
  );
  const conditions = [
    ...letters.filter(isPositiveSymbol).map((letter) => written.relation(letter, '>', 0)),
    ...needed
      .filter((e) => !has(e, x) && !given.some(({ key }) => key === e.key))
      .map((e) => written.relation(e, '\\ne', 0)),
  ];
  const mayMeetPole = bounds && given.some((e) => has(e, x) && lettersOf(x, e, ...bounds).length);
  return [
    conditions.length && remark('integrals.validFor', { conditions }),
    mayMeetPole && value && remark('integrals.ifContinuous'),
    !bounds && breaksPeriodically(value, f, x) && remark('integrals.onEachInterval'),
  ].filter(Boolean);
}
