import { asPower, distinct, has, isCall, isPositiveSymbol, isPower, partsOf, signOf } from '../core/index.js';
import { written } from '../notation.js';
import { factorList } from '../polynomials/index.js';
import { remark } from '../steps.js';
import { breaksPeriodically, lettersOf } from './definite/interval.js';

const withoutBars = (e) => (isCall(e, 'abs') ? e.args[0] : e);

/** The factors that `e` divides by, of those that can be 0. */
const divisorsOf = (e) =>
  distinct(
    partsOf(e, (part) => isPower(part) && part.args[1].n < 0n && !signOf(part.args[0]))
      .flatMap(({ args }) => factorList(args[0]).factors)
      .map(([base]) => withoutBars(asPower(base)[0])),
  ).filter((divisor) => !signOf(divisor));

/** Remarks on what an answer takes for granted, beyond what the integrand does. */
export function provisos({ f, x, bounds }, value) {
  const letters = lettersOf(x, f, ...(bounds ?? []));
  const [given, needed] = [f, value].map((e) => (e && letters.length ? divisorsOf(e) : []));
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
