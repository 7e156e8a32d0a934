import { INDEX_KEY, VERSION, isEntry, pageKey } from './format.js';

// About a screenful, so that History opens as fast with a thousand entries as with ten.
const PAGE_SIZE = 10;

function indexOver(storage, pages) {
  const entries = () => pages.flat();
  const pageHolding = (id) => pages.findIndex((page) => page.some((entry) => entry.id === id));

  async function writePage(number, page) {
    await storage.write(pageKey(number), page);
    if (number === pages.length) await storage.write(INDEX_KEY, { version: VERSION, pageCount: number + 1 });
    pages[number] = page;
  }

  function placeFor(id) {
    const held = pageHolding(id);
    if (held >= 0) return held;
    return pages.at(-1)?.length < PAGE_SIZE ? pages.length - 1 : pages.length;
  }

  function replace(id, replacements) {
    const number = placeFor(id);
    const others = (pages[number] ?? []).filter((entry) => entry.id !== id);
    return writePage(number, [...others, ...replacements]);
  }

  return {
    entries,
    pageCount: () => pages.length,
    find: (id) => entries().find((entry) => entry.id === id),
    put: (entry) => replace(entry.id, [entry]),
    drop: (id) => replace(id, []),
  };
}

// A count is believed only if its last page is there.
async function readPageCount(storage) {
  const pageCount = (await storage.read(INDEX_KEY))?.pageCount;
  return (await storage.readText(pageKey(pageCount - 1))) === null ? 0 : pageCount;
}

/**
 * Reads the index from its newest page back, and hands over the first screenful as soon as it has one.
 * Whatever is damaged is left out. Each change to the index then rewrites one page.
 */
export async function readIndex(storage, onFirstEntries) {
  const pageCount = await readPageCount(storage);
  const pages = [];
  let found = 0;
  for (let number = pageCount - 1; number >= 0; number--) {
    const page = [await storage.read(pageKey(number))].flat().filter(isEntry);
    pages.unshift(page);
    if (found < PAGE_SIZE && found + page.length >= PAGE_SIZE) onFirstEntries?.(pages.flat());
    found += page.length;
  }
  return indexOver(storage, pages);
}
