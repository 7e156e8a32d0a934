import { arithmeticOf } from '../engine/arithmetic/index.js';
import { sizeOf } from '../engine/expression/tree.js';
import { methodById } from '../engine/methods/catalog.js';
import { readFields } from '../engine/run/problem.js';
import { translatorFor } from './i18n.js';
import { equation, textLine } from './lines.js';
import { sayer } from './notices.js';
import { numberWriters } from './numbers.js';
import { lineWriters } from './worked.js';

// The derivative of a deeply nested function would fill pages.
const LARGEST_DEFINITION = 2500;

/** All that a method's presenter needs to write up one run. */
export function sheetOf(run, { language, decimalSep }) {
  const { precision } = run;
  const method = methodById(run.methodId);
  const t = translatorFor(language);
  const say = sayer({ precision, language, decimalSep });
  const lines = lineWriters({ precision, decimalSep });
  return {
    run,
    method,
    problem: readFields(method, run.inputs, { precision }).problem,
    ar: arithmeticOf(precision.arithmetic),
    t,
    say: (key, values, facts) => say({ key, values, facts }),
    /** What parts the entries of a list, in TeX. */
    comma: decimalSep === ',' ? ';\\,' : ',\\,',
    ...numberWriters({ precision, decimalSep }),
    ...lines,
    /** The line that defines a function, such as f′(x) = 2x. */
    defined: (name, { tree }) =>
      sizeOf(tree) > LARGEST_DEFINITION
        ? textLine(t('run.tooLongToWrite', { name }))
        : equation(name, lines.formulaTex(tree)),
    /** A function of the problem in doubles, for a plot. */
    plotted: (f) => f.over(arithmeticOf('double')).at,
  };
}
