import { gauss, gaussJordan } from './elimination.js';
import { cholesky, crout, doolittle } from './factorization.js';
import { gaussSeidel, jacobi, sor } from './iteration.js';

export const linearPresenters = {
  gauss,
  'gauss-jordan': gaussJordan,
  'lu-doolittle': doolittle,
  'lu-crout': crout,
  cholesky,
  jacobi,
  'gauss-seidel': gaussSeidel,
  sor,
};
