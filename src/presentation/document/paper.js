/** Sizes in points. */
export const PAPERS = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };

/** In points. The footer stands inside the bottom margin. */
export const MARGINS = { top: 48, side: 48, bottom: 66 };

export const PIXELS_PER_POINT = 96 / 72;

const LETTER_REGIONS = [
  'US',
  'CA',
  'MX',
  'BZ',
  'CL',
  'CO',
  'CR',
  'DO',
  'GT',
  'NI',
  'PA',
  'PH',
  'PR',
  'SV',
  'VE',
];

export const paperOfRegion = (region) => (LETTER_REGIONS.includes(region) ? 'letter' : 'a4');

/** The room inside the margins, in CSS pixels. */
export const textAreaOf = (paper) => ({
  width: Math.floor((PAPERS[paper].width - 2 * MARGINS.side) * PIXELS_PER_POINT),
  height: Math.floor((PAPERS[paper].height - MARGINS.top - MARGINS.bottom) * PIXELS_PER_POINT),
});
