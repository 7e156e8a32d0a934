/** A kind of step whose title and sentence stand under `key`. `details` fills their placeholders. */
export const wordedStep = (key, lines, details = () => ({})) => ({
  title: (step, sheet) => sheet.t(`${key}.title`, details(step, sheet)),
  lines,
  sentence: (step, sheet) => sheet.t(`${key}.sentence`, details(step, sheet)),
});
