import { linearRegression } from './linearRegression.js';
import { polynomialRegression } from './polynomialRegression.js';

export const regressionMethods = [linearRegression, polynomialRegression];
