import katex from 'katex';

// With trust off, TeX cannot name a class. So these name a colour, which typeset.css gives its value.
const MACROS = {
  '\\answer': '\\textcolor{answer}{\\boldsymbol{#1}}',
  '\\fresh': '\\textcolor{fresh}{\\underline{#1}}',
};

// Every thin space is a macro, so a long polynomial passes KaTeX's default limit on expansions.
const OPTIONS = { output: 'html', strict: 'error', trust: false, maxExpand: Infinity, macros: MACROS };

/** Throws on TeX that LaTeX would not take. */
export const texHtml = (tex) => katex.renderToString(tex, OPTIONS);
