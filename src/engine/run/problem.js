import { arithmeticOf } from '../arithmetic/index.js';
import { attempt } from '../expression/inputError.js';
import { isBlank, readChoice, readFunction, readInteger, readReal } from './fields.js';
import { readMatrix, readPoints, readVector } from './grids.js';

const READERS = {
  expr: readFunction,
  number: readReal,
  int: readInteger,
  choice: readChoice,
  matrix: readMatrix,
  vector: readVector,
  table: readPoints,
};

/** Reads each field by itself. An optional field that is left empty reads as null. */
export function readFields(method, inputs, { precision, decimalSep }) {
  const setting = { ar: arithmeticOf(precision.arithmetic), angleUnit: precision.angleUnit, decimalSep };
  const problem = {};
  let errors = null;
  for (const param of method.params) {
    const typed = inputs[param.key] ?? param.default;
    const { value, error } = attempt(() =>
      !param.required && isBlank(typed) ? null : READERS[param.type](typed, param, setting, inputs),
    );
    if (error) errors = { ...errors, [param.key]: error };
    else problem[param.key] = value;
  }
  return { problem, errors };
}

/**
 * Gives `{ problem, errors }`: the fields that could be read, and null or a notice for each faulty one.
 * A method's `validate` judges the fields together, and gives a notice with the `fields` that it blames.
 */
export function readProblem(method, inputs, options) {
  const read = readFields(method, inputs, options);
  const fault = !read.errors && method.validate?.(read.problem, arithmeticOf(options.precision.arithmetic));
  return fault ? { ...read, errors: Object.fromEntries(fault.fields.map((key) => [key, fault])) } : read;
}
