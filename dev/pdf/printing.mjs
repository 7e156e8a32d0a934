// Plays the phone's part in Chromium: its WebView, which lays a document out, and its printer.
import documentPage from '../../src/generated/documentPage.js';
import {
  PAGE_LIMIT,
  STEP_CHOICES,
  defaultChoices,
  isTooLong,
} from '../../src/presentation/document/choices.js';
import { PAPERS } from '../../src/presentation/document/paper.js';
import { createPress } from '../../src/presentation/document/press.js';
import { worksheetOf } from '../../src/presentation/worksheet.js';
import { refusalOf } from '../doorway/messages.mjs';
import { recordOf, settingsOf } from '../doorway/records.mjs';
import { openWebView } from '../phoneWebView.mjs';

/** What PDF Preview would hold for a request. Throws, with the reason, where the app would refuse. */
export function exportOf(request) {
  const wording = settingsOf(request);
  const { record, errors } = recordOf(request);
  if (errors) throw new Error(refusalOf(errors, wording).message);

  const worksheet = worksheetOf(record, wording);
  const defaults = defaultChoices(record, worksheet, wording.language);
  const { title, include, ...others } = request.export ?? {};
  const choices = {
    ...defaults,
    ...others,
    title: title?.trim() || defaults.title,
    include: { ...defaults.include, ...include },
  };
  if (!Object.hasOwn(PAPERS, choices.paper)) throw new Error('"paper" is "a4" or "letter".');
  if (!STEP_CHOICES.includes(choices.include.steps))
    throw new Error('"steps" is "all", "ends" or "summary".');
  if (isTooLong(worksheet, choices.include))
    throw new Error(
      `This would take more than ${PAGE_LIMIT} pages. Export the first and last steps: "steps": "ends".`,
    );
  return { worksheet, choices, wording };
}

/** Loads the preview's page and gives a press that talks to it. `alter` may change each message on its way there. */
export async function openPress(browser, alter = (message) => message) {
  const { page, send, listen } = await openWebView(browser, documentPage);
  const press = createPress((message) => send(alter(message)));
  listen(press.receive);

  return {
    async build({ worksheet, choices, wording }) {
      const { pageCount, html } = await press.layOut(worksheet, choices, wording);
      return { pageCount, html: await html() };
    },
    close: () => page.close(),
  };
}

/** Prints as Android does: with scripts off and no network. */
export async function printToPdf(browser, html) {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  await page.setContent(html, { timeout: 0 });
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  return pdf;
}
