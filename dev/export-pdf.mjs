// node dev/export-pdf.mjs OUT.pdf < request.json: writes the PDF that Share would make for one request.
import { writeFileSync } from 'node:fs';
import { json } from 'node:stream/consumers';
import { launchChromium } from './chromium.mjs';
import { exportOf, openPress, printToPdf } from './pdf/printing.mjs';

let browser;
try {
  const [path] = process.argv.slice(2);
  if (!path) throw new Error('Usage: node dev/export-pdf.mjs OUT.pdf < request.json');
  const wanted = exportOf(await json(process.stdin));

  browser = await launchChromium();
  const press = await openPress(browser);
  const { html } = await press.build(wanted);
  await press.close();
  writeFileSync(path, await printToPdf(browser, html));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await browser?.close();
}
