import { isTrueZero, siteOf } from './rootSite.js';
import { rootFinder } from './rootFinder.js';

function whyNoSignChange({ f, a, b }, fa, fb, ar) {
  if (!ar.isZero(fa) && !ar.isZero(fb)) return { key: 'roots.sameSide', values: { a, b, fa, fb } };
  const x = ar.isZero(fa) ? a : b;
  return { key: isTrueZero(siteOf(f, x, ar)) ? 'roots.endIsRoot' : 'roots.endVanishes', values: { x } };
}

// Signs are compared, because the product f(a)·f(b) can underflow.
function requireSignChange(problem, ar) {
  const [fa, fb] = [problem.f.at(problem.a), problem.f.at(problem.b)];
  if (ar.sign(fa) * ar.sign(fb) < 0) return null;
  return { key: 'roots.noSignChange', fields: ['a', 'b'], hint: whyNoSignChange(problem, fa, fb, ar) };
}

/** Whether the sign change lies between a step's estimate and the right end of its bracket. */
export const keepsRight = ({ fa, fx }, ar) => ar.sign(fx) === ar.sign(fa);

/** A method that cuts a bracket at `cut(bracket, ar)`, and keeps the part where f changes sign. */
export const bracketing = (id, cut) =>
  rootFinder({
    id,
    starts: ['a', 'b'],
    keepsBracket: true,
    validate: requireSignChange,
    *estimates({ f, a: oneEnd, b: otherEnd }, ar) {
      const [a, b] = [ar.min(oneEnd, otherEnd), ar.max(oneEnd, otherEnd)];
      let bracket = { a, b, fa: f.at(a), fb: f.at(b) };
      for (;;) {
        const x = cut(bracket, ar);
        const step = { ...bracket, x, fx: f.at(x) };
        yield step;
        bracket = keepsRight(step, ar)
          ? { ...bracket, a: x, fa: step.fx }
          : { ...bracket, b: x, fb: step.fx };
      }
    },
  });
