import { parseExpression } from '../engine/expression/parse.js';
import { splitPercent } from '../engine/run/fields.js';
import { usesAngles } from '../engine/run/usesAngles.js';
import { choiceLabelOf, labelOf } from './methodGuide.js';

function typedNumber({ key, default: usual }, { run, formulaTex }) {
  const { amount, isPercent } = splitPercent(run.inputs[key] ?? usual);
  return `$${formulaTex(parseExpression(amount))}${isPercent ? '\\,\\%' : ''}$`;
}

// Functions, matrices and points are not listed: they stand in the problem's own lines.
const WRITERS = {
  number: typedNumber,
  int: ({ key }, { problem }) => `$${problem[key]}$`,
  choice: ({ key }, { method, problem, t }) => choiceLabelOf(method, problem[key], t),
};

/** The run's scalar inputs and its precision, as `{ label, value }`. */
export function inputListOf(sheet) {
  const { run, method, problem, t } = sheet;
  const { digits, arithmetic, rounding } = run.precision;
  const listed = method.params.filter(({ type, key }) => WRITERS[type] && problem[key] !== null);
  return [
    ...listed.map((param) => ({
      label: labelOf(method, param.key, t),
      value: WRITERS[param.type](param, sheet),
    })),
    {
      label: t('run.stats.precision'),
      value: t(`run.precision.${rounding}`, { digits, arithmetic: t(`run.arithmetic.long.${arithmetic}`) }),
    },
  ];
}

/** The angle unit as a `{ label, value }` in a list of its own, which is empty when no angle is in the problem. */
export const angleUnitOf = ({ run, method, t }) =>
  usesAngles(method, run.inputs)
    ? [{ label: t('run.stats.angles'), value: t(`run.angleUnit.${run.precision.angleUnit}`) }]
    : [];
