import { readFileSync } from 'node:fs';
import { fonts } from './typography';

test.each(Object.values(fonts))('%s has no contextual alternates to turn "2x" into "2×"', (family) => {
  const file = readFileSync(`src/generated/fonts/${family}.ttf`);
  expect(['kern', 'calt'].filter((feature) => file.includes(feature))).toEqual(['kern']);
});
