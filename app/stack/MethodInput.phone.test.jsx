import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, TextInput } from 'react-native';
import { renderScreen } from '../../dev/testing/renderScreen';
import MethodInput from './MethodInput';

jest.useFakeTimers();

const FRAME_MS = 17;
const onlyOn = (system) => (Platform.OS === system ? test : () => {});
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const focusCommands = () => TextInput.prototype.focus.mock.contexts.map(({ props }) => props.testID);

beforeEach(() => TextInput.prototype.focus.mockClear());

test('the system keyboard is asked for only after the field has been told to show it', async () => {
  await renderScreen(MethodInput, { params: { methodId: 'newton' } });
  fireEvent(screen.getByTestId('f'), 'focus');
  fireEvent.press(screen.getByLabelText('System keyboard'));
  await wait(FRAME_MS);
  expect(focusCommands()).toEqual([]);
  await wait(100);
  expect(focusCommands()).toEqual(['f']);
});

onlyOn('android')('a cell leaves drags to the grid until a tap has focused it', async () => {
  await renderScreen(MethodInput, { params: { methodId: 'gauss' } });
  fireEvent.press(screen.getByTestId('cover A.1.0'));
  expect(focusCommands()).toEqual(['A.1.0']);
  fireEvent(screen.getByTestId('A.1.0'), 'focus');
  expect(screen.queryByTestId('cover A.1.0')).toBeNull();
});

onlyOn('ios')('the system keyboard is a type without smart punctuation', async () => {
  await renderScreen(MethodInput, { params: { methodId: 'newton' } });
  fireEvent(screen.getByTestId('f'), 'focus');
  fireEvent.press(screen.getByLabelText('System keyboard'));
  expect(screen.getByTestId('f')).toHaveProp('keyboardType', 'ascii-capable');
  // inputMode would override keyboardType.
  expect(screen.getByTestId('f')).not.toHaveProp('inputMode');
});

onlyOn('ios')('VoiceOver is told of a fault', async () => {
  await renderScreen(MethodInput, { params: { methodId: 'newton', inputs: { f: '2y', x0: '1' } } });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Unknown symbol 'y'");
});
