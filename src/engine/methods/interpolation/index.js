import { cubicSpline } from './cubicSpline.js';
import { lagrange } from './lagrange.js';
import { linearSpline } from './linearSpline.js';
import { newtonInterpolation } from './newtonInterpolation.js';

export const interpolationMethods = [lagrange, newtonInterpolation, linearSpline, cubicSpline];
