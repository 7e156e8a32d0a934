import { completed, diverged } from '../../run/outcomes.js';
import { EXACT_VALUE, expression, real } from '../../run/params.js';
import { checkIntegral } from './checkIntegral.js';

/** Makes a MethodDef of an integration rule, which has `further` params beside f, a and b. */
export const quadrature = ({ further, ...own }) => ({
  category: 'integration',
  inputKind: 'function',
  params: [expression('f'), real('a'), real('b'), ...further, EXACT_VALUE],
  minPoints: null,
  check: checkIntegral,
  ...own,
});

export const OVERFLOW = { key: 'integration.overflow' };

export const summed = (value, ar) => (ar.isFinite(value) ? completed({ value }) : diverged(OVERFLOW));
