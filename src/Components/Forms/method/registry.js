import { listOf } from '@/engine/lists';
import ChoicePart from './ChoicePart';
import FunctionPart from './FunctionPart';
import MatrixPart from './MatrixPart';
import NumbersPart from './NumbersPart';
import PointsPart from './PointsPart';
import RangePart from './RangePart';

const MOST_IN_A_ROW = 3;

const isRange = ({ min, max, takesMax }) => min !== null && max !== null && !takesMax;

/** The part of the form that shows each type of parameter. */
const PARTS = {
  expr: () => FunctionPart,
  number: (param) => (isRange(param) ? RangePart : NumbersPart),
  int: () => NumbersPart,
  choice: () => ChoicePart,
  matrix: () => MatrixPart,
  vector: () => MatrixPart,
  table: () => PointsPart,
};

function inEvenRows({ Part, params }) {
  const rows = Part === NumbersPart ? Math.ceil(params.length / MOST_IN_A_ROW) : 1;
  const length = Math.ceil(params.length / rows);
  return listOf(rows, (row) => ({ Part, params: params.slice(row * length, (row + 1) * length) }));
}

/** A method's form as `[{ Part, params }]`. Neighbours that one part shows go together. */
export function partsOf(method) {
  const parts = [];
  for (const param of method.params) {
    const Part = PARTS[param.type](param);
    const last = parts.at(-1);
    if (last?.Part === Part && last.params[0].required === param.required) last.params.push(param);
    else parts.push({ Part, params: [param] });
  }
  return parts.flatMap(inEvenRows);
}

const namesIn = (name, value) =>
  Array.isArray(value) ? value.flatMap((part, index) => namesIn(`${name}.${index}`, part)) : name;

/** The fields' names as Next walks them. An equation's right-hand side follows its coefficients. */
export function walkOf(method, values) {
  const equation = (cells, row) => [...namesIn(`A.${row}`, cells), `b.${row}`];
  const names = method.params.flatMap(({ key, type }) =>
    type === 'matrix' ? values[key].flatMap(equation) : namesIn(key, values[key]),
  );
  return [...new Set(names)];
}
