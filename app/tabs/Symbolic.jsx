import { useEffect, useState } from 'react';
import KeypadProvider from '@/Components/Forms/keypad/KeypadProvider';
import { valuesOf } from '@/Components/Symbolic/requests';
import SymbolicForm from '@/Components/Symbolic/SymbolicForm';
import { toLocal } from '@/engine/expression/separator';
import { useSymbolicSolver } from '@/hooks/useSymbolicSolver';
import { useWording } from '@/hooks/useWording';
import { examplesOf } from '@/presentation/symbolic/examples';
import { useDraftStore } from '@/stores/useDraftStore';

function openingValues(entry, decimalSep) {
  const neutral = entry ? valuesOf(entry) : useDraftStore.getState().drafts.symbolic;
  return neutral ? toLocal(neutral, decimalSep) : valuesOf(examplesOf('derivative', { decimalSep })[0]);
}

export default function Symbolic({ route: { params } }) {
  const { decimalSep } = useWording();
  const solver = useSymbolicSolver();
  const hasDraft = useDraftStore(({ drafts }) => 'symbolic' in drafts);
  const [opened, setOpened] = useState({ count: 0 });

  useEffect(() => {
    if (params?.entry) useDraftStore.getState().keep('symbolic', valuesOf(params.entry));
  }, [params]);

  // A tab stays mounted, so its form is opened afresh: for an entry, a new separator, or deleted data.
  if (opened.params !== params || opened.decimalSep !== decimalSep || (opened.hasDraft && !hasDraft)) {
    const values = openingValues(opened.params !== params && params?.entry, decimalSep);
    setOpened({ count: opened.count + 1, params, decimalSep, hasDraft, values });
  } else if (opened.hasDraft !== hasDraft) setOpened({ ...opened, hasDraft });

  return (
    <KeypadProvider key={opened.count}>
      <SymbolicForm defaultValues={opened.values} solver={solver} />
    </KeypadProvider>
  );
}
