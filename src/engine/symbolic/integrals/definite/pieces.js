// A result is `{ value, steps }`, or `{ diverges: true, value, steps }` where the value is ±∞ or null.
import { add, isInfinite, same } from '../../core/index.js';
import { written } from '../../notation.js';
import { step, stepThrough } from '../../steps.js';
import { tidyValue } from '../tidy.js';

/** The result for a sum of parts of which some are infinite, or null where they have no value. */
export function divergent(name, problem, parts, steps) {
  const [first, ...others] = parts.filter((part) => !part || isInfinite(part));
  const value = first && others.every((other) => other && same(other, first)) ? first : null;
  return { diverges: true, value, steps: [...steps, step(`integrals.${name}`, problem, value)] };
}

/** The sum of `integrateOver(piece)` for all the pieces. One divergent piece settles it. */
export function overPieces(name, { f, x, bounds }, pieces, integrateOver) {
  if (pieces.length === 1) return integrateOver(bounds);
  const [problem, results] = [written.integral(f, x, bounds), pieces.map(integrateOver)];
  const split = written.sum(...pieces.map((piece) => written.integral(f, x, piece)));
  const points = pieces.slice(1).map(([from]) => written.equation(x, from));
  const steps = [
    step(`integrals.${name}`, problem, split, { points }),
    ...results.flatMap((one) => one?.steps ?? []),
  ];
  const values = results.map((one) => one?.value);
  if (results.some((one) => one?.diverges)) return divergent('divergent-piece', problem, values, steps);
  if (!results.every(Boolean)) return null;
  const value = tidyValue(add(...values));
  return {
    value,
    steps: [...steps, stepThrough('integrals.add-pieces', [problem, written.sum(...values), value])],
  };
}
