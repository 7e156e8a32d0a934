const PREFIX = 'iterand/';

function parsed(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** The app's own keys in an AsyncStorage. Missing or damaged JSON reads as null; a read that fails rejects. */
export function keyValuesIn(storage) {
  const readText = (key) => storage.getItem(PREFIX + key);
  const writeText = (key, text) => storage.setItem(PREFIX + key, text);

  return {
    readText,
    writeText,
    read: async (key) => parsed(await readText(key)),
    write: (key, value) => writeText(key, JSON.stringify(value)),
    async keys() {
      const all = await storage.getAllKeys();
      return all.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));
    },
    async remove(keys) {
      if (keys.length > 0) await storage.multiRemove(keys.map((key) => PREFIX + key));
    },
  };
}
