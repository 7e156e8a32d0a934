import { useMemo } from 'react';
import ExamplesChip from '@/Components/Forms/ExamplesChip';
import { readSymbolicProblem } from '@/engine/symbolic/problem';
import { useWording } from '@/hooks/useWording';
import { examplesOf } from '@/presentation/symbolic/examples';
import { problemTex } from '@/presentation/symbolic/problemTex';

export default function SymbolicExamples({ operation, onPick }) {
  const wording = useWording();
  const examples = useMemo(
    () =>
      examplesOf(operation, wording).map((request) => ({
        ...request,
        title: `$${problemTex(readSymbolicProblem(request, wording).problem, wording)}$`,
      })),
    [operation, wording],
  );

  return <ExamplesChip examples={examples} onPick={onPick} />;
}
