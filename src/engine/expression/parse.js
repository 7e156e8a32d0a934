import { Grammar } from './grammar.js';
import { refuse } from './inputError.js';
import { tokenize } from './tokenize.js';

const LONGEST_EXPRESSION = 2000;

// A name given to what follows: "f(x) =", "y' =", "dy/dx =", "f(x, y) =".
const DEFINITION = /^\s*(?:[fghpy]['′’]?\s*\(\s*[a-z]\s*(?:[,;]\s*y\s*)?\)|y\s*['′’]|dy\s*\/\s*dx)\s*=/i;
const PLAIN_Y = /^\s*y\s*=/i;

function definitionLength(text, { variables = [], symbolic }, allowsEquation) {
  if (!text.includes('=') || (symbolic && allowsEquation)) return 0;
  const head = DEFINITION.exec(text) ?? (variables.includes('y') ? null : PLAIN_Y.exec(text));
  return head ? head[0].length : 0;
}

function parse(text, options, allowsEquation) {
  if (text.length > LONGEST_EXPRESSION) {
    refuse('tooLong', {
      position: LONGEST_EXPRESSION,
      facts: { limit: LONGEST_EXPRESSION, length: text.length },
    });
  }
  const grammar = new Grammar(tokenize(text, definitionLength(text, options, allowsEquation), options), text);
  const left = grammar.sum();
  const right = allowsEquation && grammar.accept('=') ? grammar.sum() : null;
  if (grammar.next.kind !== 'end') grammar.refuseLeftover();
  return { left, right, hint: grammar.hint };
}

/**
 * Reads text into a tree, or throws an InputError.
 * Options: `variables`, `decimalSep`, `symbolic` (any letter, `n!` and `inf`) and `imaginary` (i is √−1).
 */
export const parseExpression = (text, options = {}) => parse(text, options, false).left;

/** Also allows one `=`. Gives `{ left, right, hint }`, where `right` and `hint` may be null. */
export const parseEquation = (text, options = {}) => parse(text, options, true);
