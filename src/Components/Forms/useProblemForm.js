import { startTransition, useEffect, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { toNeutral } from '@/engine/expression/separator';
import { useWording } from '@/hooks/useWording';
import { haptics } from '@/services/haptics';
import { useDraftStore } from '@/stores/useDraftStore';
import { useKeypad } from './keypad/keypadStore';
import { ownerOf, useShownErrors } from './useShownErrors';

const resolverOf = (read) => (values) => {
  const faults = Object.entries(read(values).errors ?? {});
  return { values, errors: Object.fromEntries(faults.map(([name, { key }]) => [name, { type: key }])) };
};

/**
 * A form that the engine reads as it is typed, and that is remembered under `id`. `read(values)` gives the
 * `reading`, with its `errors`. `submit(solve)` calls `solve(values)`, or makes a `refusal` for Section.
 */
export function useProblemForm({ id, defaultValues, read, precision }) {
  const { decimalSep } = useWording();
  const { close } = useKeypad((state) => state.actions);
  const form = useForm({
    defaultValues,
    resolver: resolverOf(read),
    reValidateMode: 'onSubmit',
    shouldFocusError: false,
  });
  const [values, setValues] = useState(defaultValues);
  const reading = useMemo(() => read(values), [read, values]);
  const errors = useShownErrors(reading.errors, precision);
  const [refusal, setRefusal] = useState(null);

  const { subscribe, getValues } = form;
  useEffect(() => {
    function callback({ name }) {
      const typed = getValues();
      // A key shows in its own field at once; the preview, the sketch and the messages follow.
      if (name) startTransition(() => setValues(typed));
      else setValues(typed);
      useDraftStore.getState().keep(id, toNeutral(typed, decimalSep));
    }
    return subscribe({ formState: { values: true }, callback });
  }, [subscribe, getValues, id, decimalSep]);

  function refuse() {
    const [first] = Object.entries(read(form.getValues()).errors);
    haptics.outcome('bad');
    setRefusal({ name: ownerOf(first) });
  }
  function submit(solve) {
    close();
    return form.handleSubmit(solve, refuse)();
  }
  function fill(inputs) {
    close();
    form.setValues(inputs);
  }

  return { form, values, reading, errors, refusal, submit, fill };
}
