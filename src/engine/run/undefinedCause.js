import { evaluate } from '../expression/compile.js';
import { foldTree, variable } from '../expression/tree.js';

const [FIRST, SECOND] = [variable('first'), variable('second')];
const OVERFLOWING = ['exp', 'sinh', 'cosh'];

function causeAt(node, [first, second], ar) {
  const cause = (name, details) => ({ key: `run.cause.${name}`, ...details });
  if (node.type === 'div' && ar.isZero(second)) return cause('division', { values: { top: first } });
  if (node.type === 'pow' && ar.sign(first) <= 0) {
    return cause('power', { values: { base: first, exponent: second } });
  }
  if (node.type !== 'call' || OVERFLOWING.includes(node.name)) return cause('overflow');
  if (node.name === 'log' && ar.sign(first) > 0) return cause('base', { values: { base: second } });
  return cause('domain', { values: { argument: first }, facts: { name: node.name } });
}

// Constant operands stay as they were typed, because a power reads the form of its base and exponent.
function valueOf(node, parts, setting) {
  if (!node.args) return evaluate(node, setting);
  const args = node.args.map((arg, index) => (parts[index].varies ? [FIRST, SECOND][index] : arg));
  return evaluate({ ...node, args }, { ...setting, at: { first: parts[0].value, second: parts[1]?.value } });
}

/** A notice that names the innermost operation with no finite value, such as "ln of −0.3". */
export function undefinedCause(tree, setting) {
  const { cause } = foldTree(tree, (node, parts) => {
    const broken = parts.find((part) => part.cause);
    if (broken) return broken;
    const value = valueOf(node, parts, setting);
    const varies = node.type === 'variable' || parts.some((part) => part.varies);
    if (setting.ar.isFinite(value)) return { value, varies };
    const operands = parts.map((part) => part.value);
    return { cause: causeAt(node, operands, setting.ar) };
  });
  return cause;
}
