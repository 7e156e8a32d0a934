// The stored format, as docs/storage.md describes it.
import { isSummarised } from '../../presentation/recordSummary.js';

export const VERSION = 1;

export const INDEX_KEY = 'index';
export const pageKey = (number) => `page/${number}`;
export const entryKey = (id) => `entry/${id}`;
export const chunkKeys = ({ id, chunkCount }) =>
  Array.from({ length: chunkCount }, (_, number) => `work/${id}/${number}`);

export function partsOf(key) {
  const [group, name] = key.split('/');
  return { key, group, name };
}

export const isEntry = (entry) =>
  entry?.version === VERSION &&
  typeof entry.id === 'string' &&
  Number.isInteger(entry.chunkCount) &&
  Number.isFinite(Date.parse(entry.createdAt)) &&
  isSummarised(entry);
