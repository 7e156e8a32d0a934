import { euler } from './euler.js';
import { heun } from './heun.js';
import { odeMethod } from './odeMethod.js';
import { rk4 } from './rk4.js';
import { taylor2 } from './taylor2.js';

export const odeMethods = [euler, heun, rk4, taylor2].map(odeMethod);
