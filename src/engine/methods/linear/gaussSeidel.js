import { iterativeMethod, solvedFor } from './iterativeMethod.js';

export const gaussSeidel = iterativeMethod({
  id: 'gauss-seidel',
  sweep(previous, system, ar) {
    const x = [...previous];
    for (let i = 0; i < x.length; i++) x[i] = solvedFor(i, x, system, ar);
    return x;
  },
});
