import { useEffect, useState } from 'react';
import { worksheetOf } from '@/presentation/worksheet';
import { haptics } from '@/services/haptics';
import { recordOf } from '@/stores/useRecordStore';
import { solveInWorker, startSymbolicSolver } from '@/stores/useSymbolicStore';
import { useTask } from './useTask';
import { useWording } from './useWording';

/** Gives a task (see useTask) with `solve(request, precision)`, and the last `{ request, record }` `solved`. */
export function useSymbolicSolver() {
  const wording = useWording();
  const task = useTask();
  const [solved, setSolved] = useState(null);
  useEffect(startSymbolicSolver, []);

  async function solve(request, precision) {
    const context = { precision, decimalSep: wording.decimalSep };
    const entry = await task.start(({ signal }) => solveInWorker(request, context, signal));
    if (!entry) return;
    const record = recordOf(entry, 'symbolic');
    haptics.outcome(worksheetOf(record, wording).status.tone);
    setSolved({ request, record });
  }

  return { ...task, solve, solved };
}
