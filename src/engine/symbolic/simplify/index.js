export { shortest } from './fractionRules.js';
export { asOneLogarithm, logarithmicTerms, splitLogarithm } from './logarithmRules.js';
export { denested, unrollFactorials, withPrimeBases } from './powerRules.js';
export { simplify, simplifyWithSteps } from './search.js';
export {
  isTrigonometric,
  isWave,
  productsToSums,
  splitAngleSum,
  splitMultipleAngle,
  termToRatios,
  toCommonAngle,
  toExponentials,
  toSinesAndCosines,
  withoutSquaresOf,
} from './identities.js';
