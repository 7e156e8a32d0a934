import { build } from 'esbuild';
import { ROOT } from './files.mjs';

/** Bundles a source file for the oldest WebViews of the phones that the app supports. */
export async function bundle(entry, plugins = []) {
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    outdir: 'out',
    write: false,
    bundle: true,
    minify: true,
    target: ['chrome90', 'safari15'],
    plugins,
  });
  const textOf = (extension) => outputFiles.find(({ path }) => path.endsWith(extension))?.text ?? '';
  return { script: textOf('.js'), css: textOf('.css') };
}
