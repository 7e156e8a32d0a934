export * from './factorList.js';
export * from './fractions.js';
export * from './partialFractions.js';
export * from './roots.js';
export * from './univariate.js';
