// npm run test:e2e [-- filter]: runs the journeys whose file name holds the filter, on a fresh web build.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { appUrl } from './appUrl.mjs';

const filter = process.argv[2] ?? '';
const journeys = readdirSync(import.meta.dirname)
  .filter((name) => name.endsWith('.journey.mjs') && name.includes(filter))
  .map((name) => join(import.meta.dirname, name));
if (journeys.length === 0) throw new Error(`No journey's file name holds "${filter}".`);

const url = await appUrl();
const runner = spawn(
  process.execPath,
  ['--test', '--test-concurrency=1', '--test-reporter=tap', ...journeys],
  {
    stdio: 'inherit',
    env: { ...process.env, ITERAND_URL: url },
  },
);
const [code] = await once(runner, 'exit');
process.exitCode = code ?? 1;
