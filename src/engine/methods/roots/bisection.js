import { bracketing } from './bracketing.js';

export const bisection = bracketing('bisection', ({ a, b }, { add, div, two }) => div(add(a, b), two));
