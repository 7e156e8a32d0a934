import { DEFAULT_SETTINGS, precisionOf } from '../../src/constants/settings.js';
import { parseExpression } from '../../src/engine/expression/parse.js';
import { fromTree } from '../../src/engine/symbolic/core/index.js';
import { solveSymbolic } from '../../src/engine/symbolic/solveSymbolic.js';

export const parsed = (text) => parseExpression(text, { symbolic: true });
export const expr = (text) => fromTree(parsed(text));

export const entryOf = (operation, expression, options = {}) =>
  solveSymbolic(
    { operation, expression, options },
    { precision: precisionOf(DEFAULT_SETTINGS), decimalSep: '.' },
  );
