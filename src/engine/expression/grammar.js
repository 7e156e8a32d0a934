import { FUNCTIONS } from './functions.js';
import { refuse } from './inputError.js';
import {
  add,
  call,
  constant,
  div,
  isNumber,
  mul,
  neg,
  number,
  pow,
  someNode,
  sub,
  variable,
} from './tree.js';

const DEEPEST_NESTING = 100;
const CLOSERS = { '(': ')', '[': ']', '{': '}' };
const STARTS_A_FACTOR = { variable: true, constant: true, function: true, radical: true, open: true };

const isMinusOne = (tree) => tree.type === 'neg' && isNumber(tree.args[0], '1');
const hasVariable = (tree) => someNode(tree, (node) => node.type === 'variable');

/** A recursive-descent reader of tokens. `hint` is set when the text could have been meant another way. */
export class Grammar {
  constructor(tokens, text) {
    this.tokens = tokens;
    this.text = text;
    this.index = 0;
    this.next = tokens[0];
    this.previous = null;
    this.depth = 0;
    this.insideBars = false;
    this.looseEnd = null;
    this.hint = null;
  }

  take() {
    this.previous = this.next;
    this.next = this.tokens[++this.index];
    return this.previous;
  }

  accept(kind) {
    return this.next.kind === kind ? this.take() : null;
  }

  nested(read) {
    if (++this.depth > DEEPEST_NESTING) {
      refuse('tooDeep', { position: this.next.position, facts: { limit: DEEPEST_NESTING } });
    }
    const tree = read();
    this.depth--;
    return tree;
  }

  sum() {
    let tree = this.product();
    for (;;) {
      if (this.accept('+')) tree = add(tree, this.product());
      else if (this.accept('-')) tree = sub(tree, this.product());
      else return tree;
    }
  }

  product() {
    let tree = this.signed();
    for (;;) {
      if (this.accept('*')) tree = mul(tree, this.signed());
      else if (this.accept('/')) tree = this.markLoose('quotient', div(tree, this.signed()));
      else if (
        STARTS_A_FACTOR[this.next.kind] ||
        (this.next.kind === '|' && !this.insideBars) ||
        this.startsPowerOfNumber()
      ) {
        if (this.looseEnd?.token === this.previous)
          this.hint ??= { key: `input.reading.${this.looseEnd.kind}` };
        tree = mul(tree, this.power());
      } else return tree;
    }
  }

  /** "n 2^n", "(n+1)3^n" and "n^2 2^n" are products, although "x2" and "2 3^n" are slips. */
  startsPowerOfNumber() {
    const { tokens, index, next, previous } = this;
    return (
      next.kind === 'number' &&
      tokens[index + 1].kind === '^' &&
      (previous.kind !== 'number' || (tokens[index - 2]?.kind === '^' && next.position > previous.end))
    );
  }

  /** Notes that a factor right after this place might have been meant as part of `tree`, as in 1/2x. */
  markLoose(kind, tree) {
    if (this.previous.kind !== 'close' || kind === 'quotient') this.looseEnd = { kind, token: this.previous };
    return tree;
  }

  signed() {
    if (this.accept('-')) return neg(this.operand());
    return this.accept('+') ? this.operand() : this.power();
  }

  operand() {
    return this.next.kind === 'open' ? this.power() : this.nested(() => this.signed());
  }

  power() {
    let base = this.atom();
    if (this.accept('!')) base = call('factorial', base);
    const caret = this.accept('^');
    if (!caret) return base;
    const tree = pow(base, this.operand());
    const mayGoOn = caret.name !== 'superscript' && this.next.kind === 'variable' && !hasVariable(base);
    return mayGoOn ? this.markLoose('power', tree) : tree;
  }

  atom() {
    switch (this.next.kind) {
      case 'number':
        return number(this.take().name);
      case 'variable':
        return variable(this.take().name);
      case 'constant':
        return constant(this.take().name);
      case 'open':
        return this.enclosed(1)[0];
      case '|':
        return call('abs', this.enclosed(1)[0]);
      case 'radical':
        return this.markLoose('root', call(this.take().name, this.operand()));
      case 'function':
        return this.application();
      default:
        return this.refuseMissingValue();
    }
  }

  /** Reads up to `most` arguments between brackets or bars. */
  enclosed(most) {
    const opener = this.take();
    const wasInsideBars = this.insideBars;
    this.insideBars = opener.kind === '|';
    const args = [];
    do args.push(this.nested(() => this.sum()));
    while (args.length < most && this.accept(';'));
    this.close(opener);
    this.insideBars = wasInsideBars;
    return args;
  }

  close(opener) {
    const { kind, name, position } = this.next;
    if (opener.kind === '|' ? kind === '|' : name === CLOSERS[opener.name]) return this.take();
    if (kind === 'close' && opener.kind === 'open') {
      refuse('mismatchedBracket', { position, facts: { opener: opener.name, closer: name } });
    }
    if (!['end', 'close', '='].includes(kind)) this.refuseLeftover();
    return refuse('unclosedBracket', { position: opener.position, facts: { opener: opener.name } });
  }

  application() {
    const { name, position } = this.take();
    const base = this.accept('base');
    const exponent =
      this.accept('^') && this.nested(() => (this.accept('-') ? neg(this.atom()) : this.atom()));
    const args =
      this.next.kind === 'open' ? this.enclosed(name === 'log' && !base ? 2 : 1) : [this.bareArgument()];
    if (name === 'log' && args.length === 1) args.push(number(base?.name ?? 10));
    if (!exponent) return call(name, ...args);
    if (!isMinusOne(exponent)) return pow(call(name, ...args), exponent);
    return call(FUNCTIONS[name].inverse ?? refuse('noInverse', { position, facts: { name } }), ...args);
  }

  /** The argument of "sin 2pi x". It ends at an operator, at a function, or at a space after a variable. */
  bareArgument() {
    if (this.next.kind === '|') return this.atom();
    let tree = this.operand();
    let varies = hasVariable(tree);
    for (;;) {
      const { kind, position } = this.next;
      const isName = kind === 'variable' || kind === 'constant';
      const goesOn = varies ? isName && position === this.previous.end : isName || kind === 'open';
      if (!goesOn) return kind === 'function' ? tree : this.markLoose('argument', tree);
      const factor = this.power();
      varies ||= hasVariable(factor);
      tree = mul(tree, factor);
    }
  }

  typed({ position, end }) {
    return this.text.slice(position, end);
  }

  refuseMissingValue() {
    const { previous, next } = this;
    const { position } = next;
    if (previous?.kind === 'open' && next.kind === 'close') refuse('emptyBrackets', { position });
    if (previous) refuse('missingAfter', { position, facts: { symbol: this.typed(previous) } });
    if (next.kind === 'end') refuse('empty', { position });
    if (next.kind === 'close') this.refuseLeftover();
    refuse('missingBefore', { position, facts: { symbol: this.text[position] } });
  }

  /** Explains why the next token cannot follow a complete expression. */
  refuseLeftover() {
    const { kind, name, position } = this.next;
    const symbol = this.typed(this.next);
    if (kind === 'close') refuse('unopenedBracket', { position, facts: { closer: name } });
    if (name === ',') refuse('strayComma', { position, hint: { key: 'input.commaHint' } });
    if (symbol[0] === ',') refuse('strayComma', { position, hint: { key: 'input.semicolonHint' } });
    if (symbol[0] === '.') refuse('strayPoint', { position });
    if (kind === 'number')
      refuse('missingOperator', { position, facts: { symbol }, hint: { key: 'input.operatorHint' } });
    refuse('misplaced', { position, facts: { symbol } });
  }
}
