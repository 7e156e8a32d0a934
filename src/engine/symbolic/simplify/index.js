export { shortest } from './fractionRules.js';
export { splitLogarithm } from './logarithmRules.js';
export { denested, isRoot, unrollFactorials, withPrimeBases } from './powerRules.js';
export { simplify, simplifyWithSteps } from './search.js';
export {
  isTrigonometric,
  productsToSums,
  splitAngleSum,
  splitMultipleAngle,
  toCommonAngle,
  toExponentials,
  toSinesAndCosines,
  withoutSquaresOf,
} from './identities.js';
