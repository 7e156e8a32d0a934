import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { bundle } from './bundle.mjs';
import { ROOT, writeGenerated } from './files.mjs';

const SUFFIX = '.page.js';

// The app holds one copy of KaTeX and the fonts, which every page that typesets loads ahead of its own code.
const TYPESETTING = { styles: ['textFontsCss', 'katexCss'], scripts: ['katexScript'] };

const katexAsGlobal = (onUse) => ({
  name: 'katex-as-global',
  setup(build) {
    build.onResolve({ filter: /^katex$/ }, ({ path }) => ({ path, namespace: 'global' }));
    build.onLoad({ filter: /^/, namespace: 'global' }, () => {
      onUse();
      return { contents: 'export default katex' };
    });
  },
});

async function embedPage(path) {
  let shared = { styles: [], scripts: [] };
  const { script, css } = await bundle(join(ROOT, 'src', path), [
    katexAsGlobal(() => (shared = TYPESETTING)),
  ]);
  const imports = [...shared.styles, ...shared.scripts].map(
    (name) => `import ${name} from './${name}.js';\n`,
  );
  const styles = [...shared.styles, JSON.stringify(css)];
  const scripts = [...shared.scripts, JSON.stringify(script)];
  writeGenerated(
    `${basename(path, SUFFIX)}Page.js`,
    `${imports.join('')}export default { styles: [${styles}], scripts: [${scripts}] };\n`,
  );
}

/** Each `name.page.js` under src, with the CSS that it imports, becomes src/generated/namePage.js. */
export function embedPages() {
  const sources = readdirSync(join(ROOT, 'src'), { recursive: true });
  return Promise.all(sources.filter((path) => path.endsWith(SUFFIX)).map(embedPage));
}
