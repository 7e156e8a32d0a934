// The app's end of its conversation with document.page.js, which typesets and measures off the app's thread.
import { finishInSlices } from '../../engine/run/tasks.js';
import documentPage from '../../generated/documentPage.js';
import { translatorFor } from '../i18n.js';
import { blocksOf } from './blocks.js';
import { LONG_RUN_STEPS } from './choices.js';
import { renderDocumentHtml } from './documentHtml.js';
import { runningTitleOf } from './titles.js';

const RELOADED = 'The page was loaded afresh, and has lost the document';
const BLOCKS_IN_A_MESSAGE = 100;
// In characters of TeX in all steps. Beyond the first, about 120 steps of RK4, KaTeX's markup prints slowly.
// Beyond the second, about 500 pages, light markup takes nearly 1 GB to print.
const MAX_TEX_LENGTH = { katex: 100_000, light: 1_000_000 };

const texLengthOf = ({ lines }) => lines.reduce((sum, { sides = [] }) => sum + sides.join('').length, 0);

/** Returns a key of layout/typesetters.js. */
function chooseStepMarkup({ stepCount, texLength }) {
  if (texLength > MAX_TEX_LENGTH.light) return 'flat';
  return stepCount > LONG_RUN_STEPS || texLength > MAX_TEX_LENGTH.katex ? 'light' : 'katex';
}

function* sendDocument(postMessage, worksheet, choices, wording) {
  const stepCount = choices.include.steps === 'summary' ? 0 : worksheet.steps.count;
  const total = worksheet.tables.reduce((sum, { rowCount }) => sum + rowCount, stepCount + 1);
  const sent = { blockCount: 0, stepCount: 0, texLength: 0 };
  const batch = [];
  for (const block of blocksOf(worksheet, choices, wording)) {
    if (block) batch.push(block);
    if (block?.kind === 'step') {
      sent.stepCount += 1;
      sent.texLength += texLengthOf(block);
    }
    if (batch.length === BLOCKS_IN_A_MESSAGE) postMessage({ type: 'blocks', blocks: batch.splice(0) });
    sent.blockCount += 1;
    yield { done: Math.min(sent.blockCount, total), total };
  }
  postMessage({ type: 'blocks', blocks: batch });
  return {
    paper: choices.paper,
    language: wording.language,
    title: runningTitleOf(choices.title),
    stepMarkup: chooseStepMarkup(sent),
    words: translatorFor(wording.language)('pdf.layout', { returnObjects: true }),
  };
}

/** `send` posts a message to the page, and each message from the page is to be handed to `receive`. */
export function createPress(send) {
  let latestJob = 0;
  let listener;

  const ask = (message, onProgress) =>
    new Promise((resolve, reject) => {
      listener?.({ type: 'failed', cause: 'A newer request took its place' });
      listener = (answer) => {
        if (answer.type === 'progress') onProgress?.(answer);
        else if (answer.type === 'failed') reject(new Error(answer.cause));
        else resolve(answer);
      };
      send(message);
    });

  // A few pages at a time, so that no message takes long to read.
  async function htmlOf(job, frame, pageCount) {
    const sheets = [];
    while (sheets.length < pageCount)
      sheets.push(...(await ask({ type: 'sheets', job, from: sheets.length })).sheets);
    return renderDocumentHtml({ ...frame, sheets: sheets.join(''), styles: documentPage.styles });
  }

  /** Shows the document in the page. Gives `{ pageCount, title, paper, html() }`, or null if aborted early. */
  async function layOut(worksheet, choices, wording, { signal, onProgress } = {}) {
    const job = (latestJob += 1);
    const half =
      (start) =>
      ({ done, total }) =>
        onProgress?.(start + done / total / 2);
    const sending = sendDocument((message) => send({ ...message, job }), worksheet, choices, wording);
    const frame = await finishInSlices(sending, { signal, onProgress: half(0) });
    if (!frame) return null;
    if (job !== latestJob) throw new Error(RELOADED);
    const { pageCount } = await ask({ type: 'layOut', job, frame }, half(0.5));
    return {
      pageCount,
      title: choices.title,
      paper: choices.paper,
      html: () => htmlOf(job, frame, pageCount),
    };
  }

  function receive(message) {
    if (message.job === latestJob) listener?.(message);
    if (message.type !== 'ready') return;
    latestJob += 1;
    listener?.({ type: 'failed', cause: RELOADED });
  }

  return { layOut, receive };
}
