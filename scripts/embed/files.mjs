import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const readInstalled = (specifier) => readFileSync(createRequire(import.meta.url).resolve(specifier));

/** Leaves an unchanged file alone, so that a running Metro does not rebuild. */
export function writeGenerated(name, content) {
  const path = join(ROOT, 'src/generated', name);
  if (existsSync(path) && readFileSync(path).equals(Buffer.from(content))) return;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

export const writeTextModule = (name, text) =>
  writeGenerated(`${name}.js`, `export default ${JSON.stringify(text)};\n`);
