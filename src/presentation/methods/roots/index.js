import { bisection, falsePosition } from './bracketing.js';
import { fixedPoint } from './fixedPoint.js';
import { muller } from './muller.js';
import { modifiedNewton, newton } from './newton.js';
import { secant } from './secant.js';

export const rootPresenters = {
  bisection,
  'false-position': falsePosition,
  'fixed-point': fixedPoint,
  newton,
  secant,
  'modified-newton': modifiedNewton,
  muller,
};
