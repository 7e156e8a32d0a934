const LINE_END = /\r\n|[\r\n\u2028\u2029]/;
// Empty rows, code fences, the rules of a text table and Excel's "sep=".
const DECORATION = /^(?:[\s,;"|]*|```\w*|sep=.|(?=.*[-=]{3})[\s|:+=-]+)$/;
const LATEX_FRAME = /\${0,2}\\(?:(?:begin|end)\{\w+\}(?:\{[lcr| ]+\})?|hline)\${0,2}/g;
const ASSIGNMENT = /^\w+ ?= ?/;
const CALL = /^[\w.]+\((\[[^]*\])\)$/;
const TUPLE = /\([^()]*(?:\([^()]*\)[^()]*)*\)/g;
const LIST = /[[{][^[\]{}]*[\]}]/g;
const PUNCTUATION = /^[\s,;[\]{}]*$/;
const NAMED_ROW = /^([a-z]\w?(?:\([a-z]\))?) ?[=:](.*)$/i;

const hasSeveralValues = (text) => /[\s,;]/.test(text.trim());

/** What stands in each innermost pair of brackets, when the text holds nothing else. */
function bracketed(text) {
  const bare = text.trim().replace(ASSIGNMENT, '').replace(/;$/, '').replace(CALL, '$1');
  const pattern = [TUPLE, LIST].find((group) => PUNCTUATION.test(bare.replace(group, '')));
  const groups = (pattern && bare.match(pattern)) ?? [];
  return groups.some(hasSeveralValues) ? groups.map((group) => group.slice(1, -1)) : [text];
}

function rowTexts(text) {
  const groups = bracketed(text);
  if (groups.length > 1) return groups.map((group) => group.replace(/\s+/g, ' '));
  if (groups[0] !== text) return groups[0].split(/[;\r\n]/).flatMap((row) => row.trim() || []);
  return LINE_END.test(text.trim()) ? text.split(LINE_END) : text.trim().split(/;|\\\\/);
}

function withLabel(text) {
  const [, label, values] = NAMED_ROW.exec(text.trim()) ?? [];
  return label && hasSeveralValues(values) ? { label, text: bracketed(values).join(' ') } : { text };
}

/** Cuts text into the lines `{ number, text, label? }` that hold something. Brackets may stand for line ends. */
export const linesOf = (text) =>
  rowTexts(
    text
      .replace(/[\ufeff\u200b-\u200f]/g, '')
      .replace(/[“”]/g, '"')
      .replace(LATEX_FRAME, ''),
  )
    .map((row, index) => ({ number: index + 1, ...withLabel(row.replace(/\\\\ *$/, '')) }))
    .filter((line) => !DECORATION.test(line.text.trim()));
