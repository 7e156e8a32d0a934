import { backwardDifference, centralDifference, forwardDifference } from './differences.js';
import { richardson } from './richardson.js';

export const differentiationMethods = [forwardDifference, backwardDifference, centralDifference, richardson];
