import { runWorksheet } from './runWorksheet.js';

/** All that Result and the PDF show of a record. `wording` is `{ language, decimalSep }`. */
export const worksheetOf = (record, wording) => runWorksheet(record, wording);
