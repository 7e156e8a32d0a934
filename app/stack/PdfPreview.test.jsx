import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { clearTemporaryPdfs } from '@/services/pdfFiles';
import { usePdfStore } from '@/stores/usePdfStore';
import { useRecordStore } from '@/stores/useRecordStore';
import { renderScreen } from '../../dev/testing/renderScreen';
import { solve } from '../../dev/testing/solve';
import { webViews } from '../../dev/testing/webView';
import PdfPreview from './PdfPreview';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const SHEETS = ['<section>one</section>', '<section>two</section>'];
const folder = new Directory(Paths.cache, 'Print');

function renderedFile() {
  const file = new File(folder, 'a1b2.pdf');
  file.create({ intermediates: true });
  return { uri: file.uri };
}

const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

/** Waits for a WebView message of `type` and posts `reply`. Returns the messages received so far. */
async function replyToMessage(type, reply) {
  const [webView] = webViews;
  await waitFor(() => expect(webView.received.at(-1)?.type).toBe(type));
  const messages = webView.received.splice(0);
  await webView.say({ ...reply, job: messages.at(-1).job });
  return messages;
}

async function completeLayout() {
  const messages = await replyToMessage('layOut', { type: 'laidOut', pageCount: SHEETS.length });
  return messages.flatMap(({ blocks = [] }) => blocks);
}

const headingsOf = (blocks) => blocks.filter(({ kind }) => kind === 'heading').map(({ text }) => text);
const replyWithSheets = () => replyToMessage('sheets', { type: 'sheets', sheets: SHEETS });

async function open({ run } = solve('newton', { f: 'x^2-2', x0: '1', tol: '1e-8' })) {
  useRecordStore.getState().open(run, 'run');
  await renderScreen(PdfPreview);
  await webViews[0].say({ type: 'ready' });
}

beforeEach(() => {
  clearTemporaryPdfs();
  usePdfStore.setState(usePdfStore.getInitialState());
  printToFileAsync.mockReset().mockImplementation(async () => renderedFile());
  shareAsync.mockReset();
});

test('the pages follow each choice', async () => {
  await open();
  expect(headingsOf(await completeLayout())).toEqual([
    'Problem',
    'Method',
    'Steps',
    'Iteration table',
    'Graphs',
    'Check',
  ]);
  expect(screen.getByText('2 pages')).toBeOnTheScreen();

  press('Name, course and notes');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Student 7');
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Five steps.');
  press('Done');
  ['Inputs', 'Table', 'Graph'].forEach((part) => press(part, 'checkbox'));
  press('Summary', 'radio');
  const blocks = await completeLayout();
  expect(headingsOf(blocks)).toEqual(['Method', 'Check', 'Notes']);
  expect(blocks[0].byline).toEqual(['Student 7']);
  expect(useRecordStore.getState().record.notes).toBe('Five steps.');
});

test('Share waits for the pages, prints them once however often it is tapped, and shares a file named after the title', async () => {
  await open();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Sheet 3/4');
  press('Letter paper. Change to A4');
  const share = screen.getByRole('button', { name: 'Share' });
  fireEvent.press(share);
  fireEvent.press(share);
  await completeLayout();
  await replyWithSheets();

  expect(printToFileAsync.mock.calls).toMatchObject([
    [{ html: expect.stringContaining(SHEETS.join('')), width: 595, height: 842 }],
  ]);
  expect(shareAsync.mock.calls).toMatchObject([
    [expect.stringMatching(/\/Sheet%203%204\.pdf$/), { mimeType: 'application/pdf' }],
  ]);
  const shared = new File(shareAsync.mock.calls[0][0]);
  expect(shared.exists).toBe(true);
  clearTemporaryPdfs();
  expect(shared.exists).toBe(false);
});

test.each([
  ['Cancel', () => press('Cancel')],
  ['leaving the screen', () => screen.unmount()],
])('%s discards the file', async (_, cancel) => {
  let finishRendering;
  printToFileAsync.mockReturnValue(new Promise((resolve) => (finishRendering = resolve)));
  await open();
  await completeLayout();
  press('Share');
  await replyWithSheets();
  cancel();
  await act(async () => finishRendering(renderedFile()));

  expect(shareAsync).not.toHaveBeenCalled();
  expect(folder.list()).toEqual([]);
});

test.each([
  ['rendering fails', () => Promise.reject(new Error('No room'))],
  ['the file cannot be moved', async () => ({ uri: new File(folder, 'missing.pdf').uri })],
])('when %s, nothing is shared, and the next try can work', async (_, render) => {
  printToFileAsync.mockImplementationOnce(render);
  await open();
  await completeLayout();
  press('Share');
  await replyWithSheets();
  expect(screen.getByText('Could not make the PDF')).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();

  press('Share');
  await replyWithSheets();
  expect(shareAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Could not make the PDF')).toBeNull();
});

test('a share sheet that does not open is reported', async () => {
  shareAsync.mockRejectedValue(new Error('Another share request is being processed'));
  await open();
  await completeLayout();
  press('Share');
  await replyWithSheets();
  expect(screen.getByText(/Nothing was shared/)).toBeOnTheScreen();
});

test('pages that cannot be laid out block Share until another try works', async () => {
  await open();
  await replyToMessage('layOut', { type: 'failed', cause: 'Out of memory' });
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  press('Try again');
  await completeLayout();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test('a preview that the system killed gets its pages back', async () => {
  await open();
  const blocks = await completeLayout();
  act(() => webViews[0].props.onRenderProcessGone());
  await webViews[0].say({ type: 'ready' });
  expect(await completeLayout()).toEqual(blocks);
});

test('a WebView reload while the share sheet is open does not restart the export', async () => {
  let closeShareSheet;
  shareAsync.mockReturnValue(new Promise((resolve) => (closeShareSheet = resolve)));
  await open();
  await completeLayout();
  press('Share');
  await replyWithSheets();
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  act(() => webViews[0].props.onRenderProcessGone());
  await webViews[0].say({ type: 'ready' });
  await completeLayout();
  await act(async () => closeShareSheet());

  expect(webViews[0].received).not.toContainEqual(expect.objectContaining({ type: 'sheets' }));
  expect(screen.getByRole('button', { name: 'Share' })).not.toBeBusy();
});

test('10,000 steps start as First and last, and all of them are refused at once', async () => {
  await open(solve('rk4', { f: 'y', x0: '0', y0: '1', h: '0.0001', xEnd: '1' }));
  expect((await completeLayout()).filter(({ kind }) => kind === 'step')).toHaveLength(10);
  press('All steps', 'radio');
  expect(screen.getByText('Too long for one PDF')).toBeOnTheScreen();
  press('Use First and last');
  expect(screen.getByRole('radio', { name: 'First and last' })).toBeChecked();
});
