import { numberTex } from '../engine/expression/toTex.js';
import { mapValues } from '../engine/lists.js';
import { translatorFor } from './i18n.js';
import { numberWriters } from './numbers.js';
import { plain } from './richText.js';

/**
 * Gives `say({ key, values, numerals, facts })`, which makes rich text. `values` are numbers of the run and
 * `numerals` are decimal strings to be shown whole; both become TeX, so a locale writes them between dollars.
 */
export function sayer({ precision, language, decimalSep }) {
  const t = translatorFor(language);
  const { brief } = numberWriters({ precision, decimalSep });
  const texOf = (value) => (value === null || Array.isArray(value) ? '' : brief(value));
  return ({ key, values, numerals, facts }) =>
    t(key, {
      ...mapValues(facts, (fact) => (typeof fact === 'string' ? plain(fact) : fact)),
      ...mapValues(values, texOf),
      ...mapValues(numerals, (text) => numberTex(text, decimalSep)),
    });
}

/** Puts one of the engine's notices into words: `{ text, hint, position, offer }`. */
export function wordNotice(notice, wording) {
  const say = sayer(wording);
  const t = translatorFor(wording.language);
  const { place, facts, hint, position, offer } = notice;
  return {
    text: place ? t(`input.place.${place}`, { ...facts, fault: say(notice) }) : say(notice),
    hint: hint ? say(hint) : undefined,
    position,
    offer: offer ? { label: say(offer), precision: offer.precision, inputs: offer.inputs } : undefined,
  };
}
