// File systems allow 255 bytes, and a character can take four.
const LONGEST_FILE_NAME = 60;
const LONGEST_RUNNING_TITLE = 120;

const UNSAFE_IN_FILE_NAME = /[\0-\x1f\x7f/\\:*?"<>|%#^`[\]{}\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

const inOneLine = (text) => text.replace(/\s+/g, ' ').trim();
const firstCharacters = (text, count) => Array.from(text).slice(0, count).join('');

/** The title as the footer and the file's properties carry it. */
export function runningTitleOf(title) {
  const whole = inOneLine(title);
  const start = firstCharacters(whole, LONGEST_RUNNING_TITLE);
  return start === whole ? whole : `${start}…`;
}

export function fileNameOf(title) {
  const safe = inOneLine(title.replace(UNSAFE_IN_FILE_NAME, ' ')).replace(/^[. ]+|\.pdf$/gi, '');
  return `${firstCharacters(safe, LONGEST_FILE_NAME).replace(/[. ]+$/, '') || 'Iterand'}.pdf`;
}
