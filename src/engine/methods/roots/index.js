import { bisection } from './bisection.js';
import { falsePosition } from './falsePosition.js';
import { fixedPoint } from './fixedPoint.js';
import { modifiedNewton } from './modifiedNewton.js';
import { muller } from './muller.js';
import { newton } from './newton.js';
import { secant } from './secant.js';

export const rootFinders = [bisection, falsePosition, fixedPoint, newton, secant, modifiedNewton, muller];
