// Stored steps and remarks hold only TeX and rule names. Here they get their words.
import { formulas } from '../../../content/formulas/index.js';
import { translatorFor } from '../i18n.js';
import { equation } from '../lines.js';

export const localTex = (tex, decimalSep) =>
  decimalSep === ',' ? tex.replace(/(\d)\.(?=\d)/g, '$1{,}') : tex;

const listed = (items, t) =>
  items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} ${t('symbolic.and')} ${items[items.length - 1]}`;

/** Rich text. A part is set as mathematics, whether its placeholder stands inside $…$ or outside. */
export function wordRemark({ key, parts }, { language, decimalSep }) {
  const t = translatorFor(language);
  // i18next would read the braces of TeX as placeholders of its own.
  const template = t(key, { count: parts.count, skipInterpolation: true });
  return template.replace(/{{(\w+)}}/g, (placeholder, name, position) => {
    if (!Array.isArray(parts[name])) return parts[name] ?? placeholder;
    const texs = parts[name].map((tex) => localTex(tex, decimalSep));
    const isInMathematics = template.slice(0, position).split('$').length % 2 === 0;
    return isInMathematics
      ? texs.join(',\\ ')
      : listed(
          texs.map((tex) => `$${tex}$`),
          t,
        );
  });
}

// A formula may break at its first equals sign, unless that is inside braces.
const sidesOf = (formula) => /^((?:[^={}]|{[^{}]*})+)=(.+)$/.exec(formula)?.slice(1) ?? [formula];

function ownLines({ before, after }) {
  const isExpression = (side) => typeof side === 'string';
  if (isExpression(before) && isExpression(after)) return [[before, after]];
  return [before, after].flatMap((side) => (isExpression(side) ? [[side]] : (side ?? [])));
}

export function stepTitle({ rule, parts }, wording) {
  return wordRemark({ key: `${rule.replace('.', '.rules.')}.title`, parts }, wording);
}

/** A stored step as a worksheet's: the rule's general formula, any side work, then before and after. */
export function wordStep(step, wording) {
  const [area, name] = step.rule.split('.');
  const general = [formulas[area][name] ?? []].flat().map(sidesOf);
  return {
    title: stepTitle(step, wording),
    lines: [...general, ...step.work, ...ownLines(step)].map((sides) =>
      equation(...sides.map((tex) => localTex(tex, wording.decimalSep))),
    ),
    sentence: wordRemark({ key: `${area}.rules.${name}.text`, parts: step.parts }, wording),
    titleInLines: false,
  };
}
