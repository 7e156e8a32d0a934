import { act, fireEvent, screen } from '@testing-library/react-native';
import { useRecordStore } from '@/stores/useRecordStore';
import { press, renderScreen } from '../dev/testing/renderScreen';
import RootStack from './RootStack';

jest.useFakeTimers();

const OFFER = 'Use 32-digit arithmetic';

async function pressInTurn(...names) {
  for (const name of names) {
    await act(async () => void fireEvent.press(screen.getAllByRole('button', { name })[0]));
    await act(() => jest.advanceTimersByTimeAsync(500));
  }
}

function openNewton(precision) {
  const params = { methodId: 'newton', inputs: { f: 'x^2-2', x0: '1', tol: '1e-14' }, precision };
  return renderScreen(RootStack, { params: { screen: 'MethodInput', params } });
}

test('notes stay when Result solves the problem again', async () => {
  await openNewton({ digits: 30 });
  await pressInTurn('Solve', 'Add notes');
  fireEvent.changeText(screen.getByLabelText(/^Notes on this result/), 'Sheet 2, problem 4');
  await pressInTurn('Done', OFFER);

  expect(useRecordStore.getState().record).toMatchObject({
    precision: { arithmetic: 'hp32' },
    notes: 'Sheet 2, problem 4',
  });
});

test('Edit shows the run, also when the form was opened on an equal one and changed since', async () => {
  await openNewton({ digits: 30, arithmetic: 'hp32' });
  await pressInTurn('Solve', 'Edit', 'Precision: 30 digits');
  await press('Double', 'radio');
  await pressInTurn('Done', 'Solve', OFFER, 'Edit', 'Precision: 30 digits');

  expect(screen.getByRole('radio', { name: '32 digits' })).toBeChecked();
});
