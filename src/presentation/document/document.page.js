// The preview's page. It gathers a document's blocks from press.js, lays them out on sheets, shows those,
// and hands them back for printing.
import { finishInSlices } from '../../engine/run/tasks.js';
import { connect, root, send } from '../pages/bridge.js';
import { layOutSheets } from './layout/sheets.js';
import { createViewer } from './viewer.js';
import './document.css';
import './viewer.css';

const SHEETS_IN_A_MESSAGE = 10;

const viewer = createViewer(root, (zoom) => send({ type: 'zoom', zoom }));
const fontsLoaded = Promise.all([...document.fonts].map((font) => font.load()));
let latest = { job: null };

function gather({ job, blocks }) {
  if (job !== latest.job) {
    latest.superseded?.abort();
    latest = { job, blocks: [], superseded: new AbortController() };
  }
  latest.blocks.push(...blocks);
}

async function layOut({ job, frame }) {
  const work = latest;
  await fontsLoaded;
  work.sheets = await finishInSlices(layOutSheets(work.blocks.splice(0), frame), {
    signal: work.superseded.signal,
    onProgress: (progress) => send({ type: 'progress', job, ...progress }),
  });
  if (!work.sheets) return;
  viewer.show(work.sheets, frame.paper);
  send({ type: 'laidOut', job, pageCount: work.sheets.length });
}

function handOver({ job, from }) {
  send({ type: 'sheets', job, sheets: latest.sheets.slice(from, from + SHEETS_IN_A_MESSAGE) });
}

const reportingFailure = (handle) => async (message) => {
  try {
    await handle(message);
  } catch (error) {
    send({ type: 'failed', job: message.job, cause: error.message });
  }
};

connect({
  blocks: gather,
  layOut: reportingFailure(layOut),
  sheets: reportingFailure(handOver),
  content: ({ zoom }) => viewer.zoomTo(zoom),
});
