import { coordinatesOf } from '../data/points.js';
import { dot, meanOf } from '../vectors.js';
import { leastSquares } from './leastSquares.js';

// Past this ratio nΣx² and (Σx)² agree in about as many digits as a pocket calculator has.
const MOST_CANCELLATION = '1e8';

export const linearRegression = leastSquares({
  id: 'linear-regression',
  *solveEquations(_, { points }, { ar, record }) {
    yield;
    const { xs, ys } = coordinatesOf(points);
    const [meanX, meanY] = [meanOf(xs, ar), meanOf(ys, ar)];
    const across = xs.map((x) => ar.sub(x, meanX));
    const up = ys.map((y) => ar.sub(y, meanY));
    const [sxx, sxy] = [dot(across, across, ar), dot(across, up, ar)];
    if (ar.lt(dot(xs, xs, ar), ar.mul(sxx, ar.from(MOST_CANCELLATION)))) {
      record('line', {});
    } else {
      record('deviations', { meanX, meanY, sxx, sxy });
      record('centredLine', { meanX, meanY, sxx, sxy });
    }
  },
});
