export const DIGITS_RANGE = { min: 2, max: 30 };

export const SETTING_CHOICES = {
  arithmetic: ['double', 'hp32', 'hp64'],
  rounding: ['round', 'truncate'],
  angleUnit: ['rad', 'deg'],
  decimalSep: ['.', ','],
  language: ['en', 'es'],
  theme: ['system', 'light', 'dark'],
};

export const DEFAULT_SETTINGS = {
  displayDigits: 6,
  arithmetic: 'double',
  rounding: 'round',
  angleUnit: 'rad',
  decimalSep: '.',
  language: 'en',
  theme: 'system',
};

/** The part of the settings that a run keeps for good. */
export const precisionOf = ({ displayDigits, arithmetic, rounding, angleUnit }) => ({
  digits: displayDigits,
  arithmetic,
  rounding,
  angleUnit,
});
