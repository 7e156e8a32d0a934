import { translatorFor } from '../i18n.js';
import { spokenRich } from '../typeset/speech.js';
import { shortLabel } from './ticks.js';

/** What a screen reader says of a plot: its extent, and what is drawn in it. */
export function describeScene({ heat, x, y, marks }, { language, decimalSep }) {
  const t = translatorFor(language);
  if (heat) return t('plot.heat', { rows: heat.rows.length, columns: heat.rows[0].length });
  const [from, to] = x.domain.map((end) => shortLabel(end, 4, decimalSep));
  const names = new Set(
    marks.flatMap((mark) => mark.legend ?? mark.label ?? mark.labels ?? []).filter(Boolean),
  );
  const sentences = [
    t(y.log ? 'plot.logExtent' : 'plot.extent', { axis: x.label || 'x', from, to }),
    names.size > 0 && t('plot.shows', { names: [...names].join(', ') }),
  ];
  return spokenRich(sentences.filter(Boolean).join(' '), language);
}
