import { has, symbolsOf } from '../core/index.js';
import { remark } from '../steps.js';

const aboutLetters =
  (key) =>
  (f, ...bound) => {
    const letters = symbolsOf(f).filter((letter) => !bound.some((e) => has(e, letter)));
    return letters.length ? [remark(key, { letters })] : [];
  };

/** Remarks, if f holds letters other than those of `bound`: why there is no answer, and how far a verdict goes. */
export const dependsOnLetters = aboutLetters('limits.dependsOnLetters');

export const forGeneralLetters = aboutLetters('limits.generalLetters');
