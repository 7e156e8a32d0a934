// The app's end of its conversation with document.page.js, which typesets and measures off the app's thread.
import { finishInSlices } from '../../engine/run/tasks.js';
import documentPage from '../../generated/documentPage.js';
import { translatorFor } from '../i18n.js';
import { blocksOf } from './blocks.js';
import { LONG_RUN_STEPS } from './choices.js';
import { documentHtml } from './documentHtml.js';
import { runningTitleOf } from './titles.js';

const RELOADED = 'The page was loaded afresh, and has lost the document';
const BLOCKS_IN_A_MESSAGE = 100;
// About what 120 steps of RK4 hold. Beyond it, KaTeX's markup makes printing slow.
const MOST_TEX_FOR_KATEX = 100_000;
// Some 500 pages. Beyond it, small type saves hundreds of pages.
const MOST_TEX_AT_FULL_SIZE = 1_000_000;

const texLengthOf = ({ lines }) => lines.reduce((sum, { sides = [] }) => sum + sides.join('').length, 0);

function* sendDocument(post, worksheet, choices, wording) {
  const stepCount = choices.include.steps === 'summary' ? 0 : worksheet.steps.count;
  const total = worksheet.tables.reduce((sum, { rowCount }) => sum + rowCount, stepCount + 1);
  const sent = { blocks: 0, steps: 0, tex: 0 };
  const waiting = [];
  for (const block of blocksOf(worksheet, choices, wording)) {
    if (block) waiting.push(block);
    if (block?.kind === 'step') {
      sent.steps += 1;
      sent.tex += texLengthOf(block);
    }
    if (waiting.length === BLOCKS_IN_A_MESSAGE) post({ type: 'blocks', blocks: waiting.splice(0) });
    sent.blocks += 1;
    yield { done: Math.min(sent.blocks, total), total };
  }
  post({ type: 'blocks', blocks: waiting });
  return {
    paper: choices.paper,
    language: wording.language,
    title: runningTitleOf(choices.title),
    isLight: sent.steps > LONG_RUN_STEPS || sent.tex > MOST_TEX_FOR_KATEX,
    isDense: sent.tex > MOST_TEX_AT_FULL_SIZE,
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
    return documentHtml({ ...frame, sheets: sheets.join(''), styles: documentPage.styles });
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
