import Algebrite from 'algebrite';
import { attempt } from '../../expression/inputError.js';
import { parseExpression } from '../../expression/parse.js';
import { replaceVariables, variable } from '../../expression/tree.js';
import { withinEffort } from './effort.js';
import { UNDEFINED, isCall, isNumber, isPower, somePart, symbolsOf } from './expr.js';
import { magnitude } from './integers.js';
import { lengthOf, textOf, treeOf } from './print.js';
import { expand, fromTree } from './rewrite.js';

// Algebrite cannot be interrupted, and takes minutes over long expressions, high powers and large numbers.
const LONGEST = 60;
const HIGHEST_POWER = 8n;
const MOST_DIGITS = 6;
// It gives d, e and i meanings of its own, so letters are renamed on the way in.
const LETTERS = 'xyzabc';
const KNOWN_FUNCTIONS = ['ln', 'sin', 'cos', 'tan', 'asin', 'acos', 'atan', 'sinh', 'cosh', 'tanh'];

const isRisky = (e) =>
  (isCall(e) && !KNOWN_FUNCTIONS.includes(e.name)) ||
  (isNumber(e) && e.key.length > MOST_DIGITS) ||
  (isPower(e) && isNumber(e.args[1]) && magnitude(e.args[1].n) > HIGHEST_POWER);

const isSafe = (e) => !somePart(e, isRisky) && withinEffort(20_000, () => lengthOf(expand(e)) <= LONGEST);

const toDialect = (text) =>
  text
    .replace(/\bln\(/g, 'log(')
    .replace(/\ba(sin|cos|tan)/g, 'arc$1')
    .replace(/\be\b/g, 'exp(1)');

function run(script) {
  try {
    return Algebrite.run(script);
  } catch {
    return '';
  } finally {
    Algebrite.run('clearall');
  }
}

/**
 * Algebrite's answer to `command(e, x)`, such as "integral" or "simplify", or null. It is sometimes wrong, so an
 * answer is given only when `isRight(answer)`.
 */
export function askAlgebrite(command, [e, x], isRight) {
  const symbols = [...(x ? [x] : []), ...symbolsOf(e).filter(({ key }) => key !== x?.key)];
  if (symbols.length > LETTERS.length || !isSafe(e)) return null;
  const letterOf = ({ name }) => LETTERS[symbols.findIndex((symbol) => symbol.name === name)];
  const text = toDialect(textOf(replaceVariables(treeOf(e), (node) => variable(letterOf(node)))));
  const output = run(`${command}(${text}${x ? ',x' : ''})`);
  if (output.includes('.')) return null;
  const { value: tree } = attempt(() =>
    parseExpression(output.replace(/\blog\(/g, 'ln('), { variables: symbols.map(letterOf) }),
  );
  const answer =
    tree && fromTree(tree, Object.fromEntries(symbols.map((symbol) => [letterOf(symbol), symbol])));
  return answer && answer !== UNDEFINED && isRight(answer) ? answer : null;
}
