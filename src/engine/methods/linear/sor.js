import { real } from '../../run/params.js';
import { netOf } from '../vectors.js';
import { iterativeMethod, solvedFor } from './iterativeMethod.js';

export const sor = iterativeMethod({
  id: 'sor',
  params: [real('omega', { min: 0, max: 2, default: '1.25' })],
  sweep(previous, problem, ar) {
    const { omega } = problem;
    const kept = ar.sub(ar.one, omega);
    const x = [...previous];
    for (let i = 0; i < x.length; i++) {
      x[i] = netOf([ar.mul(kept, x[i]), ar.mul(omega, solvedFor(i, x, problem, ar))], ar);
    }
    return x;
  },
});
