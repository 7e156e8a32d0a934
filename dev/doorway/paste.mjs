import { arithmeticOf } from '../../src/engine/arithmetic/index.js';
import { attempt } from '../../src/engine/expression/inputError.js';
import { readPaste } from '../../src/engine/paste/readPaste.js';
import { readConstant } from '../../src/engine/run/fields.js';
import { refusalOf } from './messages.mjs';
import { settingsOf } from './records.mjs';

export function answerPaste(request) {
  const settings = settingsOf(request);
  const ar = arithmeticOf(settings.arithmetic);
  const { paste, into = 'points' } = request;
  const { value, error } = attempt(() => readPaste(paste, { into, decimalSep: settings.decimalSep }));
  if (error) return refusalOf({ paste: error }, settings);
  const rows = value.rows.map((row) => row.map((text) => ar.toText(readConstant(text, { ...settings, ar }))));
  return { status: 'ok', rows, skipped: value.skipped };
}
