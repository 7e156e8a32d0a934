import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, writeGenerated } from './files.mjs';

const read = (...path) => readFileSync(join(...path), 'utf8');
const manifestIn = (folder) => JSON.parse(read(folder, 'package.json'));

// Licence files are wrapped for a terminal, and a phone has to wrap them afresh.
const unwrapped = (text) =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');

function licenceOf(name) {
  const folder = join(ROOT, 'node_modules', name);
  const texts = readdirSync(folder)
    .filter((file) => /^licen[cs]e/i.test(file))
    .map((file) => read(folder, file));
  return { name, text: unwrapped(texts.join('\n\n') || manifestIn(folder).license) };
}

export function embedLicences() {
  writeGenerated('licences.json', JSON.stringify(Object.keys(manifestIn(ROOT).dependencies).map(licenceOf)));
}
