import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useDraftStore } from '@/stores/useDraftStore';
import { useHistoryStore } from '@/stores/useHistoryStore';
import { useRecordStore } from '@/stores/useRecordStore';
import { exampleRun, numbered } from '../../dev/testing/records';
import { press, renderScreen } from '../../dev/testing/renderScreen';
import { entryOf } from '../../dev/testing/symbolic';
import Settings from './Settings';

jest.useFakeTimers({ advanceTimers: true });

// arctan 2 = 1.10714871779409050301706546017853704… rad = 63.43494882292201064842780627954670532…°
test('the sample number shows the effect of each setting at once', async () => {
  await renderScreen(Settings);
  expect(screen.getByText('1.107149')).toBeOnTheScreen();
  await press('Truncate', 'radio');
  expect(screen.getByText('1.107148')).toBeOnTheScreen();
  await press('Increase: Display digits');
  await press('Comma (1,5)', 'radio');
  expect(screen.getByText('1,1071487')).toBeOnTheScreen();
  await press('Degrees', 'radio');
  await press('64 digits', 'radio');
  fireEvent(screen.getByLabelText('Display digits'), 'valueChange', 30);
  expect(screen.getByText('63,434948822922010648427806279546')).toBeOnTheScreen();
});

test('Delete all data asks first, and then leaves no key behind', async () => {
  await renderScreen(Settings, { settings: { theme: 'dark' } });
  await act(() => useHistoryStore.getState().save(numbered(1, exampleRun('newton'))));
  useDraftStore.getState().keep('newton', { f: 'x^2-7' });

  await press('Delete all data');
  await press('Cancel');
  expect(useHistoryStore.getState().entries).toHaveLength(1);

  await press('Delete all data');
  await press('Delete all');
  expect(await screen.findByText('All data deleted')).toBeOnTheScreen();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(useHistoryStore.getState().entries).toEqual([]);
  expect(useDraftStore.getState().drafts).toEqual({});
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
});

test('a licence opens in full', async () => {
  await renderScreen(Settings);
  await press('Licences');
  await press('katex');
  expect(screen.getByText(/Khan Academy.*Permission is hereby granted/s)).toBeOnTheScreen();
});

test('Delete all data forgets the notes on an answer that the Symbolic tab still holds', async () => {
  const held = numbered(1, entryOf('derivative', 'x^3'));
  const { open, annotate } = useRecordStore.getState();
  open(held);
  annotate({ notes: 'Private' });
  await renderScreen(Settings);
  await press('Delete all data');
  await press('Delete all');

  open(held);
  expect(useRecordStore.getState().record.notes).toBe('');
});
