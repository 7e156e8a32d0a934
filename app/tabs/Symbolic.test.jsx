import { act, fireEvent, screen } from '@testing-library/react-native';
import SolverPage from '@/Components/Symbolic/SolverPage';
import { solveSymbolic } from '@/engine/symbolic/solveSymbolic';
import { resetPersistedStores } from '@/stores/persistedStore';
import { useSettingsStore } from '@/stores/useSettingsStore';
import { renderScreen } from '../../dev/testing/renderScreen';
import { webViews } from '../../dev/testing/webView';
import Symbolic from './Symbolic';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.useFakeTimers();
beforeEach(resetPersistedStores);

const WithSolver = (props) => (
  <>
    <SolverPage />
    <Symbolic {...props} />
  </>
);

const solverPage = () => webViews.find(({ props }) => props.source.html.includes('new Worker'));
const currentJob = () => solverPage().received.findLast(({ type }) => type === 'content').content;
const press = (text) => act(async () => void fireEvent.press(screen.getByText(text)));
const type = (text, name = 'expression') =>
  act(async () => fireEvent.changeText(screen.getByTestId(name), text));
const typed = (name = 'expression') => screen.getByTestId(name).props.value;
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const answer = ({ id, request, context }) =>
  solverPage().say({ type: 'answer', id, entry: solveSymbolic(request, context) });

async function open(options) {
  await renderScreen(WithSolver, options);
  await solverPage().say({ type: 'ready' });
}

test('an answer shows for as long as its problem does', async () => {
  await open();
  await press('Solve');
  await answer(currentJob());
  expect(screen.getByText('Exact')).toBeOnTheScreen();
  await type('t^2');
  expect(screen.queryByText('Exact')).toBeNull();
  await fireEvent.press(screen.getByRole('radio', { name: 'Equation' }));
  expect(screen.getByTestId('var').props.placeholder).toBe('Auto (t)');
});

test('Copy shows a confirmation', async () => {
  await open();
  await press('Solve');
  await answer(currentJob());
  await press('Copy');
  expect(screen.getByText('Answer copied')).toBeOnTheScreen();
});

test('Cancel comes after a second, and a late answer is dropped', async () => {
  await open();
  await press('Solve');
  const cancelled = currentJob();
  await wait(900);
  expect(screen.queryByText('Cancel')).toBeNull();
  await wait(200);
  await press('Cancel');
  expect(currentJob()).toBeNull();
  await press('Solve');
  await answer(cancelled);
  expect(screen.queryByText('Exact')).toBeNull();
});

test('a silent page takes too long, and is replaced', async () => {
  await open();
  const stalled = solverPage();
  await press('Solve');
  await wait(10_000);
  expect(screen.getByText('Took too long')).toBeOnTheScreen();
  expect(solverPage()).not.toBe(stalled);
  await press('Solve');
  await solverPage().say({ type: 'ready' });
  await answer(currentJob());
  expect(screen.getByText('Exact')).toBeOnTheScreen();
});

test('a saved entry opens for editing, with a word on radians', async () => {
  const entry = { operation: 'integral', expression: '0.5x', options: { var: 'x', bounds: ['0', '1.5'] } };
  await open({ params: { entry }, settings: { decimalSep: ',', angleUnit: 'deg' } });
  expect([typed(), typed('bounds.1')]).toEqual(['0,5x', '1,5']);
  expect(screen.getByText(/in radians/)).toBeOnTheScreen();
  await press('Solve');
  await answer(currentJob());
  expect(screen.getByText('Save')).toBeOnTheScreen();
  await type('2', 'bounds.1');
  expect(screen.queryByText('Save')).toBeNull();
});

test('an expression goes along to another operation, and away with all data', async () => {
  await open();
  await type('x^4-1');
  await press('Factor');
  expect(typed()).toBe('x^4-1');
  await act(async () => resetPersistedStores());
  expect(typed()).toBe('x^3 sin(x)');
});

describe('an entry that is opened and not yet typed into', () => {
  const params = { entry: { operation: 'factor', expression: 'x^2-0.25', options: {} } };

  test('outlasts a change of separator', async () => {
    await open({ params });
    await act(async () => useSettingsStore.getState().change({ decimalSep: ',' }));
    expect(typed()).toBe('x^2-0,25');
  });

  test('goes away with all data', async () => {
    await open({ params });
    await act(async () => resetPersistedStores());
    expect(typed()).toBe('x^3 sin(x)');
  });
});
