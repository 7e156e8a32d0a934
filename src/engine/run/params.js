// Builders of ParamDefs. A default is text, as a student would type it.
const param = (type) => (key, rules) => ({
  key,
  type,
  required: true,
  min: null,
  max: null,
  default: '',
  ...rules,
});

/** `sideOf({ left, right })` says what an equation typed here stands for. Without it, none is taken. */
export const expression = (key, rules) => param('expr')(key, { variables: ['x'], ...rules });
/** Its `min` and `max` are themselves excluded, unless `takesMax`. */
export const real = param('number');
export const integer = param('int');
const choice = (key, options) => param('choice')(key, { options, default: options[0] });
export const matrix = (key) => param('matrix')(key, { min: 2, max: 10, default: [] });
/** It is as long as the matrix `A`. When it is left out, each entry is `fill`. */
export const vector = (key, rules) => param('vector')(key, { default: null, fill: '0', ...rules });
export const points = (key) => param('table')(key, { min: 2, max: 50, default: [] });

export const TOLERANCE = real('tol', { min: 0, max: 1, takesMax: true, takesPercent: true, default: '1e-6' });
export const MAX_ITERATIONS = integer('maxIter', { min: 1, max: 1000, default: '100' });
export const STOP = choice('stop', ['absolute', 'relative', 'residual']);
export const EXACT_VALUE = real('exact', { required: false });
