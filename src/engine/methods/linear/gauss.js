import { directMethod } from './directMethod.js';
import { eliminateAndSubstitute } from './elimination.js';

export const gauss = directMethod({ id: 'gauss', solve: eliminateAndSubstitute });
