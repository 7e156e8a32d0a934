import { linearRegression } from './linearRegression.js';
import { polynomialRegression } from './polynomialRegression.js';

export const regressionPresenters = {
  'linear-regression': linearRegression,
  'polynomial-regression': polynomialRegression,
};
