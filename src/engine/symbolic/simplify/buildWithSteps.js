// Building an Expr simplifies silently. This builds one from the typed tree piece by piece, and names each change.
import { variable } from '../../expression/tree.js';
import {
  E,
  add,
  fromTree,
  isCall,
  isConstant,
  isNumber,
  isRoot,
  isSum,
  mul,
  neg,
  somePart,
  texOf,
  treeOf,
} from '../core/index.js';
import { written } from '../notation.js';
import { step } from '../steps.js';

const isTerms = ({ type }) => type === 'add' || type === 'sub';

/** The operands of a chain such as a − b + c, each with whether it is subtracted. */
function chainOf(tree, goesOn) {
  const operands = [];
  for (; goesOn(tree); tree = tree.args[0]) operands.unshift([tree.args[1], tree.type === 'sub']);
  return [[tree, false], ...operands];
}

// exp(u) is compared as e^u, and a root as a fractional power.
const IMPLIED_TOKENS = { exp: ['e'], sqrt: ['1', '2'], cbrt: ['1', '3'] };

/** The numbers, letters and function names of `shown`, sorted and joined. */
function getSortedTokens(shown) {
  const tokens = [];
  const stack = [treeOf(shown)];
  while (stack.length) {
    const { text, name, args = [] } = stack.pop();
    if (text || name) tokens.push(...(IMPLIED_TOKENS[name] ?? [text ?? name]));
    stack.push(...args);
  }
  return tokens.sort().join();
}

/** Two forms with the same tokens differ only in order, which is not worth a step. */
export const hasDifferentTokens = (a, b) => getSortedTokens(a) !== getSortedTokens(b);

function isChanged(before, value) {
  if (before.type === 'neg') return isSum(value);
  return before.type === 'call' ? texOf(before) !== texOf(value) : hasDifferentTokens(before, value);
}

function ruleFor({ type, name }, args) {
  if (name === 'sqrt' || name === 'cbrt' || (type === 'pow' && args[1].d > 1n)) return 'simplify-root';
  if (type !== 'call' && args.every(isNumber)) return 'arithmetic';
  if (type === 'div' && isConstant(args[1]) && somePart(args[1], isRoot) && !somePart(args[0], isRoot))
    return 'rationalize-root';
  if (type === 'add' || type === 'sub') return 'like-terms';
  if (name === 'ln' || name === 'log') return 'logarithm-value';
  const isExponential = name === 'exp' || (type === 'pow' && (args[0] === E || isNumber(args[0])));
  if (isExponential && somePart(args[args.length - 1], (part) => isCall(part, 'ln'))) return 'undo-logarithm';
  if (type === 'pow' || name === 'exp') return 'power-laws';
  if (name === 'abs') return 'absolute-value';
  if (type === 'call') return isConstant(args[0]) ? 'exact-value' : 'function-property';
  return args.some(isSum) && args.filter((arg) => !isNumber(arg)).length === 1
    ? 'distribute'
    : 'combine-factors';
}

function combine(tree, read) {
  if (isTerms(tree)) {
    const terms = chainOf(tree, isTerms).map(([operand, isSubtracted]) => [read(operand), isSubtracted]);
    const args = terms.map(([term, isSubtracted]) => (isSubtracted ? neg(term) : term));
    const before = written.sum(
      ...terms.map(([term, isSubtracted]) => (isSubtracted ? written.neg(term) : term)),
    );
    return { args, before, value: add(...args) };
  }
  if (tree.type === 'mul') {
    const args = chainOf(tree, ({ type }) => type === 'mul').map(([operand]) => read(operand));
    return { args, before: written.product(...args), value: mul(...args) };
  }
  const args = tree.args.map(read);
  return {
    args,
    before: { ...tree, args },
    value: fromTree({ ...tree, args: args.map((_, place) => variable(place)) }, args),
  };
}

/**
 * `{ value, steps }` for a typed tree. `bound` maps variables to Exprs. `transform(value, steps)` may rewrite each
 * subexpression once it is built, except inside a logarithm, whose laws need the factors as typed.
 */
export function buildWithSteps(typed, { bound, transform = (value) => value } = {}) {
  const steps = [];
  function buildNode(tree, isInLogarithm) {
    if (!tree.args) return fromTree(tree, bound);
    const isLogarithm = tree.name === 'ln' || tree.name === 'log';
    const { args, before, value } = combine(tree, (arg) => buildNode(arg, isInLogarithm || isLogarithm));
    if (isChanged(before, value)) steps.push(step(`algebra.${ruleFor(tree, args)}`, before, value));
    return isInLogarithm ? value : transform(value, steps);
  }
  return { value: buildNode(typed, false), steps };
}
