import { runWorksheet } from './runWorksheet.js';
import { symbolicWorksheet } from './symbolic/symbolicWorksheet.js';

/** All that Result and the PDF show of a record. `wording` is `{ language, decimalSep }`. */
export const worksheetOf = (record, wording) =>
  (record.kind === 'symbolic' ? symbolicWorksheet : runWorksheet)(record, wording);
