import { waitFor } from '@testing-library/react-native';
import { exampleRun } from '../../dev/testing/records';
import { useHistoryStore } from './useHistoryStore';
import { useRecordStore } from './useRecordStore';

test('notes on an unsaved result save it, once', async () => {
  await useHistoryStore.getState().load();
  const { open, annotate } = useRecordStore.getState();
  open(exampleRun('newton'), 'run');

  annotate({ notes: '' });
  expect(useHistoryStore.getState()).toMatchObject({ saving: [], entries: [] });

  annotate({ notes: 'Problem 4' });
  annotate({ notes: 'Problem 4b' });
  await waitFor(() => expect(useHistoryStore.getState().entries).toMatchObject([{ notes: 'Problem 4b' }]));
});
