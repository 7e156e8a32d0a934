import { cholesky } from './cholesky.js';
import { crout } from './crout.js';
import { doolittle } from './doolittle.js';
import { gauss } from './gauss.js';
import { gaussJordan } from './gaussJordan.js';
import { gaussSeidel } from './gaussSeidel.js';
import { jacobi } from './jacobi.js';
import { sor } from './sor.js';

export const linearSolvers = [gauss, gaussJordan, doolittle, crout, cholesky, jacobi, gaussSeidel, sor];
