import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { runMethod } from '@/engine/run/runMethod';
import { finishInSlices } from '@/engine/run/tasks';
import { worksheetOf } from '@/presentation/worksheet';
import { haptics } from '@/services/haptics';
import { useRecordStore } from '@/stores/useRecordStore';
import { useTask } from './useTask';
import { useWording } from './useWording';

/**
 * Gives a task (see useTask) whose `solve(inputs, precision)` runs the method and opens its Result.
 * With `keepsNotes`, the run takes over the notes of the record that it replaces.
 */
export function useSolver(method, { keepsNotes = false } = {}) {
  const navigation = useNavigation();
  const wording = useWording();
  const task = useTask();
  useEffect(() => navigation.addListener('blur', task.cancel), [navigation, task.cancel]);

  async function solve(inputs, precision) {
    // The second tap of a double tap lands while Result is sliding in.
    if (!navigation.isFocused()) return;
    const running = runMethod(method, inputs, { precision, decimalSep: wording.decimalSep });
    const outcome = await task.start((controls) => finishInSlices(running, controls));
    if (!outcome) return;
    const { record: replaced, open } = useRecordStore.getState();
    open({ ...outcome.run, notes: keepsNotes ? replaced.notes : '' }, 'run');
    haptics.outcome(worksheetOf(useRecordStore.getState().record, wording).status.tone);
    navigation.navigate('Result');
  }

  return { ...task, solve };
}
