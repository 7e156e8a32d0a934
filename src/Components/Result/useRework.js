import { useNavigation } from '@react-navigation/native';
import { toLocal } from '@/engine/expression/separator';
import { methodById } from '@/engine/methods/catalog';
import { readProblem } from '@/engine/run/problem';
import { useSolver } from '@/hooks/useSolver';
import { useWording } from '@/hooks/useWording';

/** The two ways to work on a record again: `edit()` it in its form, or `takeOffer(offer)`, which `task` then runs. */
export function useRework(record) {
  const navigation = useNavigation();
  const { decimalSep } = useWording();
  const method = methodById(record.methodId);
  const task = useSolver(method, { keepsNotes: true });

  // The id opens the form afresh, even if it was last opened on an equal run.
  const openForm = ({ inputs, precision }) =>
    navigation.popTo('MethodInput', { methodId: method.id, inputs, precision, recordId: record.id });

  function edit() {
    if (method) openForm(record);
    else navigation.popTo('Home', { screen: 'Symbolic', params: { entry: record } });
  }

  function takeOffer(offer) {
    const inputs = { ...record.inputs, ...offer.inputs };
    const precision = { ...record.precision, ...offer.precision };
    const typed = toLocal(inputs, decimalSep);
    // A finer arithmetic can find fault with inputs that passed before, and the form is where that is said.
    if (readProblem(method, typed, { precision, decimalSep }).errors) openForm({ inputs, precision });
    else task.solve(typed, precision);
  }

  return { edit, takeOffer: method && takeOffer, task };
}
