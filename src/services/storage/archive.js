import { finishInSlices } from '../../engine/run/tasks.js';
import { summarise } from '../../presentation/recordSummary.js';
import { VERSION, chunkKeys, entryKey, partsOf } from './format.js';
import { readIndex } from './pagedIndex.js';
import { repair } from './repair.js';
import { chunksOf, lengthOf, workIn } from './workText.js';

function split({ id, kind, title, notes, createdAt, updatedAt, ...rest }) {
  return [{ id, kind, title, notes, createdAt, updatedAt }, rest];
}

/** Makes each call wait for those before it, so that their writes never interleave. */
function oneAtATime(operations) {
  let last = Promise.resolve();
  const queued =
    (operation) =>
    (...args) => {
      last = Promise.allSettled([last]).then(() => operation(...args));
      return last;
    };
  return Object.fromEntries(Object.entries(operations).map(([name, operation]) => [name, queued(operation)]));
}

/** Saved work. Every change writes the index last, so one that is cut short leaves the list as it was. */
export function createArchive(storage) {
  let index = null;

  async function list(onFirstEntries) {
    const read = await readIndex(storage, onFirstEntries);
    const complete = await repair(storage, read);
    index = read;
    return { entries: index.entries(), complete };
  }

  // Nothing is written until the index has been read, so a failed read cannot lead to an empty list.
  const withIndex =
    (operation) =>
    async (...args) => {
      if (!index) await list();
      return operation(...args);
    };

  async function put(entry) {
    await storage.write(entryKey(entry.id), entry);
    await index.put(entry);
    return entry;
  }

  async function purge(entry) {
    if (index.find(entry.id)) return;
    await storage.remove([entryKey(entry.id)]);
    await storage.remove(chunkKeys(entry));
  }

  async function save(record) {
    const [identity, work] = split(record);
    const chunks = await finishInSlices(chunksOf(work));
    const summary = await finishInSlices(summarise(record));
    const entry = {
      version: VERSION,
      ...identity,
      ...summary,
      chunkCount: chunks.length,
      length: lengthOf(chunks),
    };
    try {
      for (const [number, key] of chunkKeys(entry).entries()) await storage.writeText(key, chunks[number]);
      return await put(entry);
    } catch (error) {
      await purge(entry);
      throw error;
    }
  }

  async function open(id) {
    const entry = index.find(id);
    const chunks = [];
    for (const key of chunkKeys(entry)) chunks.push(await storage.readText(key));
    if (lengthOf(chunks) !== entry.length) throw new Error(`The work of record ${id} is damaged`);
    const [identity] = split(entry);
    return { ...(await finishInSlices(workIn(chunks))), ...identity };
  }

  // The work stays until `purge`, or the next launch, so that `restore` can undo this.
  async function remove(id) {
    await storage.remove([entryKey(id)]);
    await index.drop(id);
  }

  async function clear() {
    index = null;
    const keys = await storage.keys();
    const isWork = (key) => partsOf(key).group === 'work';
    await storage.remove(keys.filter((key) => !isWork(key)));
    await storage.remove(keys.filter(isWork));
  }

  return oneAtATime({
    list,
    clear,
    save: withIndex((record) => index.find(record.id) ?? save(record)),
    open: withIndex(open),
    annotate: withIndex((id, changes) => index.find(id) && put({ ...index.find(id), ...changes })),
    remove: withIndex(remove),
    restore: withIndex(put),
    purge: withIndex(purge),
  });
}
