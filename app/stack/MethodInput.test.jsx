import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';
import { methodById } from '@/engine/methods/catalog';
import { examplesOf, guideOf } from '@/presentation/methodGuide';
import { useDraftStore } from '@/stores/useDraftStore';
import { useRecordStore } from '@/stores/useRecordStore';
import { renderScreen } from '../../dev/testing/renderScreen';
import { webViews } from '../../dev/testing/webView';
import MethodInput from './MethodInput';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.useFakeTimers();
beforeEach(() => useDraftStore.setState({ drafts: {} }));

const open = (methodId, params, settings) =>
  renderScreen(MethodInput, { params: { methodId, ...params }, settings });
const field = (name) => screen.getByTestId(name);
const send = (name, event, detail) => act(async () => fireEvent(field(name), event, detail));
const moveCaret = (name, start) =>
  send(name, 'selectionChange', { nativeEvent: { selection: { start, end: start } } });
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(...names) {
  for (const name of names) {
    await act(async () => fireEvent.press(screen.queryAllByLabelText(name)[0] ?? screen.getByText(name)));
  }
}

async function solve() {
  await act(async () => void fireEvent.press(screen.getByText('Solve')));
  await wait(100);
  return useRecordStore.getState().record;
}

test('opens with an example that solves, and a second tap runs nothing', async () => {
  const { currentRoute } = await open('newton');
  const button = screen.getByText('Solve');
  const record = await solve();
  expect(record.result.root).toBeCloseTo(Math.SQRT2, 10);
  expect(currentRoute().name).toBe('Result');
  await act(async () => fireEvent.press(button));
  expect(useRecordStore.getState().record).toBe(record);
});

test('one message stands for both ends of a bracket, and blocks Solve', async () => {
  const { currentRoute } = await open('bisection', { inputs: { f: 'x^2+1', a: '-1', b: '1' } });
  await solve();
  expect(screen.getAllByText('No sign change on [a,b]')).toHaveLength(1);
  expect(currentRoute().name).toBe('Tested');
});

test('the keypad inserts at the caret and ignores a stale selection event', async () => {
  await open('newton');
  await send('f', 'focus');
  await moveCaret('f', 3);
  await press('plus', 'sin: sine');
  await moveCaret('f', 11);
  await press('pi');
  expect(field('f').props).toMatchObject({
    value: 'x^2+sin(π)-2',
    selection: { start: 9, end: 9 },
  });
});

test('a key press updates the formula preview', async () => {
  await open('newton');
  await webViews[0].say({ type: 'ready' });
  await send('f', 'focus');
  await moveCaret('f', 3);
  await press('plus', 'sin: sine', 'pi');
  expect(webViews[0].received.at(-1).content.lines[0].sides[1]).toContain('\\sin');
});

test('a field suppresses the system keyboard until the System keyboard key is pressed', async () => {
  await open('newton');
  await send('f', 'focus');
  expect(field('f').props.inputMode).toBe('none');
  await press('System keyboard');
  expect(field('f').props.inputMode).toBe(Platform.OS === 'ios' ? undefined : 'text');
});

test("a key's touch target covers half of the 4-point gap between rows", async () => {
  await open('newton');
  await send('f', 'focus');
  expect(screen.getByLabelText('sin: sine')).toHaveProp('hitSlop', { top: 2, bottom: 2 });
});

test('a fault waits for a pause in the typing, and being unfinished is none', async () => {
  await open('newton');
  await send('f', 'focus');
  await send('f', 'changeText', '2y');
  expect(screen.queryByText(/Unknown symbol/)).toBeNull();
  await wait(700);
  expect(screen.getByText("Unknown symbol 'y'")).toBeOnTheScreen();
  await send('f', 'changeText', '2+');
  await wait(700);
  expect(screen.queryByText(/missing/)).toBeNull();
  await solve();
  expect(screen.getByText("Something is missing after '+'")).toBeOnTheScreen();
});

test('what was typed comes back, in the separator of the day', async () => {
  await open('newton');
  await send('f', 'changeText', 'log(x, 2)-1.5');
  screen.unmount();
  await open('newton', {}, { decimalSep: ',' });
  expect(field('f').props.value).toBe('log(x; 2)-1,5');
});

test("an example's exact value outlasts a new tolerance, but not a new function", async () => {
  const { inputs } = examplesOf(methodById('romberg')).find((example) => example.inputs.exact);
  await open('romberg', { inputs });
  await send('tol', 'changeText', '1e-3');
  expect(field('exact').props.value).toBe(inputs.exact);
  await send('f', 'changeText', 'x^7');
  expect(field('exact').props.value).toBe('');
  expect(useDraftStore.getState().drafts.romberg.exact).toBe('');
});

test('an example can be taken back', async () => {
  await open('newton');
  await send('f', 'changeText', 'x^7-3');
  await press('Examples', guideOf('newton', { language: 'en' }).examples[0].title);
  expect(field('f').props.value).toBe('x^2-2');
  await press('Undo');
  expect(field('f').props.value).toBe('x^7-3');
});

describe('the grid', () => {
  const inputs = { A: ['412', '153', '126'].map((row) => [...row]), b: [...'789'] };

  test('a smaller size hides cells and loses none', async () => {
    await open('gauss', { inputs });
    await press('Smaller matrix');
    await send('A.0.0', 'changeText', '1/3');
    await press('Larger matrix', 'Larger matrix');
    expect(['A.0.0', 'A.2.2', 'b.2', 'A.3.3'].map((name) => field(name).props.value)).toEqual([
      '1/3',
      '6',
      '9',
      '',
    ]);
  });

  test('rows pasted into a cell fill it, and can be undone', async () => {
    await open('gauss', { inputs });
    getStringAsync.mockResolvedValue('Exercise 4\n2\t0\t6\n0\t4\t2');
    await send('A.0.0', 'changeText', 'Exercise 4 2\t0\t6 0\t4\t2');
    expect(screen.getByText('Skipped: “Exercise 4”')).toBeOnTheScreen();
    expect(field('b.0').props.value).toBe('6');
    await press('Undo');
    expect(['A.0.0', 'b.2'].map((name) => field(name).props.value)).toEqual(['4', '9']);
    await press('Paste');
    expect((await solve()).result.x).toEqual([3, 0.5]);
  });
});
