import { entryKey, isEntry, partsOf } from './format.js';

async function relist(storage, index, id) {
  const entry = await storage.read(entryKey(id));
  if (isEntry(entry)) await index.put(entry);
}

/**
 * Mends the index from the entries and the entries from the index, and sweeps what belongs to neither.
 * An entry that is damaged, or of a later version, keeps its work.
 * Gives false if the storage failed while an entry was being put back on the list.
 */
export async function repair(storage, index) {
  const keys = (await storage.keys()).map(partsOf);
  const listed = new Set(index.entries().map(({ id }) => id));
  const stored = new Set(keys.filter(({ group }) => group === 'entry').map(({ name }) => name));
  const isLeftover = ({ group, name }) =>
    (group === 'work' && !listed.has(name) && !stored.has(name)) ||
    (group === 'page' && Number(name) >= index.pageCount());

  // The list does not depend on these two, and the next launch tries them again.
  await Promise.allSettled([
    storage.remove(keys.filter(isLeftover).map(({ key }) => key)),
    ...index
      .entries()
      .filter(({ id }) => !stored.has(id))
      .map((entry) => storage.write(entryKey(entry.id), entry)),
  ]);

  let complete = true;
  for (const id of stored) {
    if (!listed.has(id)) await relist(storage, index, id).catch(() => (complete = false));
  }
  return complete;
}
