import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { useRecordStore } from '@/stores/useRecordStore';
import { useSettingsStore } from '@/stores/useSettingsStore';
import { layOut } from '../../dev/testing/layOut';
import { renderScreen } from '../../dev/testing/renderScreen';
import { solve } from '../../dev/testing/solve';
import { entryOf } from '../../dev/testing/symbolic';
import { webViews } from '../../dev/testing/webView';
import Result from './Result';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.useFakeTimers();

const rootOfTwo = (settings) => solve('newton', { f: 'x^2-2', x0: '1', tol: '1e-8' }, settings).run;
// Newton's method goes from 0 to 1 and back for ever on this cubic.
const thousandSteps = () => solve('newton', { f: 'x^3-2x+2', x0: '0', maxIter: '1000' }).run;

async function open(work, kind = 'run') {
  useRecordStore.getState().open(work, kind);
  const rendered = await renderScreen(Result);
  await layOut();
  await webViews.at(-1).say({ type: 'ready' });
  return rendered;
}

const press = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getAllByRole(role, { name })[0]));
const cards = () =>
  webViews
    .at(-1)
    .received.findLast(({ type }) => type === 'content')
    .content.cards.filter(({ index }) => index >= 0);
const openCards = () =>
  cards()
    .filter(({ parts }) => parts)
    .map(({ badge }) => badge);

describe('the summary', () => {
  test('shows the answer, its status and its check, and copies it', async () => {
    await open(rootOfTwo());
    expect(screen.getByTestId('answer')).toHaveTextContent('1.414214');
    expect(screen.getByText('Converged')).toBeVisible();
    expect(screen.getByText(/^Check\..*6 decimals/)).toBeVisible();
    await press('Copy the answer');
    expect(setStringAsync).toHaveBeenCalledWith('1.414214');
  });

  test('gives the reason in place of an answer', async () => {
    await open(solve('newton', { f: 'x^2+1', x0: '0' }).run);
    expect(screen.getByText('Derivative near zero')).toBeVisible();
    expect(screen.queryByTestId('answer')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Copy the answer' })).toBeNull();
  });

  test('sets a polynomial without a WebView of its own', async () => {
    const points = [0, 1, 2].map((x) => [`${x}`, `${x * x - 1}`]);
    await open(solve('lagrange', { points }).run);
    expect(screen.getByRole('img', { name: /x squared minus 1$/ })).toBeVisible();
    expect(webViews).toHaveLength(1);
  });

  test("solves again with a warning's offer", async () => {
    await open(solve('newton', { f: 'x^2-2', x0: '1', tol: '1e-14' }, { displayDigits: 30 }).run);
    await press('Use 32-digit arithmetic');
    const answer = () => screen.getByTestId('answer', { includeHiddenElements: true });
    await waitFor(() => expect(answer()).toHaveTextContent('1.414213562373095048801688724210'));
  });
});

describe('the steps', () => {
  test('open one at a time with the buttons, and side by side when tapped', async () => {
    await open(rootOfTwo());
    expect(screen.getByRole('button', { name: 'Previous step' })).toBeDisabled();
    await press('Next step');
    expect(openCards()).toEqual([2]);
    await webViews[0].say({ type: 'toggle', index: 4 });
    expect(openCards()).toEqual([2, 5]);
    expect(screen.getByText('Step 5 of 5')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Next step' })).toBeDisabled();
  });

  test('come in pages of 100, of which only the cards in sight are written', async () => {
    await open(thousandSteps());
    await press(/Steps 1–100/);
    await press('701–800', 'radio');
    expect(cards().map(({ badge }) => badge)).toEqual(Array.from({ length: 100 }, (_, i) => 701 + i));
    expect(cards().filter(({ title }) => title).length).toBeLessThan(30);
    await press('Previous step');
    expect(openCards()).toEqual([700]);
  });

  test('keep their one WebView across tabs, and follow a change of language', async () => {
    await open(rootOfTwo());
    const [first] = webViews;
    await press('Table', 'tab');
    await press('Steps', 'tab');
    await act(async () => useSettingsStore.getState().change({ language: 'es', decimalSep: ',' }));
    expect(webViews).toHaveLength(1);
    expect(webViews[0]).toBe(first);
    expect(cards()[0].title).toContain('1{,}500000');
    expect(screen.getByText('Paso 1 de 5')).toBeVisible();
  });
});

describe('the table', () => {
  test('reads each row with its headings, and marks the answer', async () => {
    await open(rootOfTwo());
    await press('Table', 'tab');
    const rows = screen.getAllByRole('row');
    expect(rows).toHaveLength(6);
    expect(rows[1]).toHaveAccessibleName(/^n: 1; x sub n: 1\.500000;/);
    expect(rows[5]).toHaveAccessibleName(/^The answer; n: 5; x sub n: 1\.414214;/);
  });

  test('is one of several, by choice', async () => {
    await open(
      solve('lu-doolittle', {
        A: [
          ['2', '1'],
          ['6', '8'],
        ],
        b: ['3', '14'],
      }).run,
    );
    await press('Table', 'tab');
    expect(screen.getAllByRole('row')[1]).toHaveTextContent('3.0000001.000000');
    await press(/Matrix U/, 'radio');
    expect(screen.getAllByRole('row')[1]).toHaveTextContent('0.0000005.000000');
  });

  test('holds only the rows near the screen', async () => {
    await open(thousandSteps());
    await press('Table', 'tab');
    await press('Next page');
    expect(screen.getAllByRole('row')[0]).toHaveAccessibleName(/^n: 100;/);
    expect(screen.queryByRole('row', { name: /^n: 199;/ })).toBeNull();
    fireEvent.scroll(screen.getByTestId('result-scroll'), { nativeEvent: { contentOffset: { y: 5500 } } });
    expect(screen.queryByRole('row', { name: /^n: 100;/ })).toBeNull();
    expect(screen.getAllByRole('row').at(-1)).toHaveAccessibleName(/^n: 199;/);
  });
});

test('the graph follows the selected step, and has a chip for each plot', async () => {
  await open(rootOfTwo());
  await press('Graph', 'tab');
  expect(screen.getByRole('img')).not.toHaveAccessibleName(/x sub 2/);
  await press('Next step');
  expect(screen.getByRole('img')).toHaveAccessibleName(/x sub 2/);
  await press('Error', 'radio');
  expect(screen.getByRole('img')).toHaveAccessibleName(/logarithmic/);
});

test('notes are kept however their sheet is closed', async () => {
  await open(rootOfTwo());
  await press('Add notes');
  fireEvent.changeText(screen.getByLabelText(/^Notes on this result/), 'Costs $5 or $6');
  await press('Close');
  expect(useRecordStore.getState().record.notes).toBe('Costs $5 or $6');
  expect(screen.getByText('Costs $5 or $6')).toBeVisible();
});

test("Edit opens the form with the run's inputs and precision", async () => {
  const { currentRoute } = await open(rootOfTwo({ displayDigits: 9 }));
  await press('Edit');
  expect(currentRoute()).toMatchObject({
    name: 'MethodInput',
    params: { methodId: 'newton', inputs: { f: 'x^2-2' }, precision: { digits: 9 } },
  });
});

test('a symbolic entry has no table, and is edited in the Symbolic tab', async () => {
  const { currentRoute } = await open(
    entryOf('derivative', 'x^3 sin(x)', { var: 'x', order: '1' }),
    'symbolic',
  );
  expect(cards()[0].title).toBe('Product rule');
  expect(screen.queryByRole('tab', { name: 'Table' })).toBeNull();
  await press('Edit');
  expect(currentRoute().params).toMatchObject({
    screen: 'Symbolic',
    params: { entry: { operation: 'derivative' } },
  });
});
