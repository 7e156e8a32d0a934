import { useEffect, useState } from 'react';
import { toNeutral } from '@/engine/expression/separator';
import { worksheetOf } from '@/presentation/worksheet';
import { haptics } from '@/services/haptics';
import { recordOf } from '@/stores/useRecordStore';
import { solveInWorker, startSymbolicSolver } from '@/stores/useSymbolicStore';
import { useTask } from './useTask';
import { useWording } from './useWording';

/**
 * Gives a task (see useTask) with `solve(request, precision)` and `answerTo(request)`, which is the last
 * record if it answers that very problem, under either separator.
 */
export function useSymbolicSolver() {
  const wording = useWording();
  const task = useTask();
  const [solved, setSolved] = useState(null);
  useEffect(startSymbolicSolver, []);
  const keyOf = (request) => JSON.stringify(toNeutral(request, wording.decimalSep));

  async function solve(request, precision) {
    const context = { precision, decimalSep: wording.decimalSep };
    const entry = await task.start(({ signal }) => solveInWorker(request, context, signal));
    if (!entry) return;
    const record = recordOf(entry, 'symbolic');
    haptics.outcome(worksheetOf(record, wording).status.tone);
    setSolved({ key: keyOf(request), record });
  }

  const answerTo = (request) => (solved?.key === keyOf(request) ? solved.record : null);
  return { ...task, solve, answerTo };
}
