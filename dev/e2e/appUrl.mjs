import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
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

/** Serves a fresh web build, unless ITERAND_URL names a running app or ITERAND_BUILD an exported folder. */
export const appUrl = async () => process.env.ITERAND_URL ?? serve(process.env.ITERAND_BUILD ?? exportWeb());
