import { iterativeMethod, solvedFor } from './iterativeMethod.js';

export const jacobi = iterativeMethod({
  id: 'jacobi',
  sweep: (previous, system, ar) => previous.map((_, i) => solvedFor(i, previous, system, ar)),
});
