import { AppState } from 'react-native';
import { DEFAULT_SETTINGS, precisionOf } from '@/constants/settings';
import { solveInWorker } from './useSymbolicStore';

test('time in the background does not count towards the ten seconds', async () => {
  jest.useFakeTimers();
  const onEntry = jest.fn();
  const request = { operation: 'simplify', expression: 'x+x', options: {} };
  const context = { precision: precisionOf(DEFAULT_SETTINGS), decimalSep: '.' };
  solveInWorker(request, context, new AbortController().signal).then(onEntry);
  const [, changeState] = AppState.addEventListener.mock.lastCall;

  changeState('background');
  await jest.advanceTimersByTimeAsync(60_000);
  changeState('active');
  await jest.advanceTimersByTimeAsync(9_000);
  expect(onEntry).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1_000);
  expect(onEntry).toHaveBeenCalledWith(expect.objectContaining({ status: 'error' }));
});
