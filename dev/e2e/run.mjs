// npm run test:e2e [-- filter]: runs the journeys whose file name holds the filter, on a fresh web build.
// ITERAND_URL names a running app to use instead, and ITERAND_BUILD a folder that is already exported.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';

function exportWeb() {
  const folder = 'out/web';
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', folder], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return folder;
}

async function serve(folder) {
  const server = createServer(sirv(folder)).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

const filter = process.argv[2] ?? '';
const journeys = readdirSync(import.meta.dirname)
  .filter((name) => name.endsWith('.journey.mjs') && name.includes(filter))
  .map((name) => join(import.meta.dirname, name));
if (journeys.length === 0) throw new Error(`No journey's file name holds "${filter}".`);

const url = process.env.ITERAND_URL ?? (await serve(process.env.ITERAND_BUILD ?? exportWeb()));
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
