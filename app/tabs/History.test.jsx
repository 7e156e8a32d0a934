import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import SaveButton from '@/Components/History/SaveButton';
import { Screen } from '@/Components/Kit';
import { useHistoryStore } from '@/stores/useHistoryStore';
import { useRecordStore } from '@/stores/useRecordStore';
import { exampleRun, numbered } from '../../dev/testing/records';
import { press, renderScreen } from '../../dev/testing/renderScreen';
import { entryOf } from '../../dev/testing/symbolic';
import History from './History';

const newton = numbered(1, exampleRun('newton', { f: 'x^2-2', x0: '1' }));
const derivative = numbered(2, entryOf('derivative', 'x^3', { var: 'x', order: '1' }));
const history = useHistoryStore.getState;

jest.useFakeTimers({ advanceTimers: true });
beforeEach(() => {
  useRecordStore.setState({ record: null });
  return history().clear();
});

async function showing(records, settings) {
  await Promise.all(records.map(history().save));
  return renderScreen(History, { settings });
}

test('an empty History leads to the catalog', async () => {
  const { currentRoute } = await showing([]);
  expect(screen.getByText('No saved work yet')).toBeOnTheScreen();
  await press('Browse methods');
  expect(currentRoute().name).toBe('Methods');
});

test('a row follows the language and separator, and keeps the digits of its run', async () => {
  await showing([newton], { language: 'es', decimalSep: ',', displayDigits: 2 });
  expect(screen.getByRole('button', { name: /^Newton-Raphson/ })).toHaveTextContent(/Convergió.*1,414214/);
});

test('a filter shows one category, and gives way when that is emptied', async () => {
  await showing([newton, derivative]);
  await press('Symbolic', 'radio');
  expect(screen.queryByText('Newton-Raphson')).toBeNull();
  await press('Options for Derivative');
  await press('Delete');
  expect(screen.getByText('Newton-Raphson')).toBeOnTheScreen();
  await press('Undo');
  expect(screen.getByText('Derivative')).toBeOnTheScreen();
});

test.each([
  ['Newton-Raphson', newton],
  ['Derivative', derivative],
])('%s is renamed, given notes, and reopened on Result', async (name, record) => {
  const { currentRoute } = await showing([record]);
  await press(`Options for ${name}`);
  await press('Rename');
  fireEvent.changeText(screen.getByLabelText('Title'), ' Costs $5 <b> ');
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Due on Friday');
  await press('Close');
  await press(/^Costs \$5 <b>/);

  await waitFor(() => expect(currentRoute().name).toBe('Result'));
  expect(useRecordStore.getState().record).toEqual({
    ...record,
    title: 'Costs $5 <b>',
    notes: 'Due on Friday',
    updatedAt: expect.any(String),
  });
});

test('notes written on an open record reach its saved copy', async () => {
  await history().save(newton);
  useRecordStore.getState().open(newton);
  useRecordStore.getState().annotate({ notes: 'Ask about step 3' });
  expect((await history().read(newton.id)).notes).toBe('Ask about step 3');
});

test('a record that a screen has held since before a rename opens with its new title', async () => {
  await history().save(derivative);
  await history().annotate(derivative.id, { title: 'Problem 4' });
  useRecordStore.getState().open(derivative);
  expect(useRecordStore.getState().record.title).toBe('Problem 4');
});

test('a list that cannot be read does not claim to be empty', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('The storage failed'));
  await history().load();
  await showing([]);
  expect(screen.queryByText('No saved work yet')).toBeNull();
  await press('Try again');
  expect(screen.getByText('No saved work yet')).toBeOnTheScreen();
});

test('Save reports a failed write, works when tried again, and makes no duplicate', async () => {
  await renderScreen(() => <Screen footer={<SaveButton record={newton} />} />);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full'));
  await press('Save');
  expect(await screen.findByText('Could not save')).toBeOnTheScreen();
  await press('Save');
  await screen.findByRole('button', { name: 'Saved' });
  await press('Saved');
  expect(history().entries).toHaveLength(1);
});

test('notes that could not be written are written by the next Save', async () => {
  await history().save(newton);
  useRecordStore.getState().open(newton);
  await renderScreen(() => <Screen footer={<SaveButton record={newton} />} />);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full'));
  await act(async () => useRecordStore.getState().annotate({ notes: 'Ask about step 3' }));
  expect(await screen.findByText('Could not save')).toBeOnTheScreen();

  await press('Saved');
  expect(await screen.findByText('Saved to History')).toBeOnTheScreen();
  expect((await history().read(newton.id)).notes).toBe('Ask about step 3');
});
