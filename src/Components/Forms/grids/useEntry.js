import { getStringAsync } from 'expo-clipboard';
import { useEffect, useMemo, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { attempt } from '@/engine/expression/inputError';
import { toLocal } from '@/engine/expression/separator';
import { holdsSeveralValues } from '@/engine/paste/readPaste';
import { useWording } from '@/hooks/useWording';
import { justPasted } from '@/services/justPasted';
import { useIsTyping, useKeypad } from '../keypad/keypadStore';
import { insertionOf } from './cells';

const squeezed = (text) => text.replace(/\s/g, '');

/** A cell's text as it was copied. Dictation and suggestions also type a lot at once, with no clipboard. */
async function withLineEnds(text) {
  const copied = await justPasted();
  return copied.trim() && squeezed(text).includes(squeezed(copied)) ? copied : text;
}

/**
 * Typing and pasting into a grid. `place(text, { values, cell, decimalSep })` says what pasted text changes
 * (see engine/paste/placing). Gives the `entry` for Grid, `paste` for a button, and the last paste's `report`.
 */
export function useEntry(place) {
  const { decimalSep } = useWording();
  const { getValues, setValue, setValues, subscribe } = useFormContext();
  const { close } = useKeypad((state) => state.actions);
  const [report, setReport] = useState(null);

  // The report goes before the keypad comes, so that the grid does not move under the typing.
  const isTyping = useIsTyping();
  if (isTyping && report) setReport(null);
  useEffect(() => subscribe({ formState: { values: true }, callback: () => setReport(null) }), [subscribe]);

  const actions = useMemo(() => {
    function take(text, cell) {
      const values = getValues();
      const { value: placed, error } = attempt(() => place(text, { values, cell, decimalSep }));
      const before = Object.fromEntries(Object.keys(placed?.changes ?? {}).map((key) => [key, values[key]]));
      if (placed) setValues(toLocal(placed.changes, decimalSep));
      setReport({ ...placed, error, undo: () => setValues(before) });
      close();
    }
    async function onKeyboardChange(name, text) {
      const isTable = insertionOf(getValues(name), text).length > 1 && holdsSeveralValues(text);
      if (isTable) take(await withLineEnds(text), name.split('.'));
      else setValue(name, text);
    }
    function paste() {
      close();
      return getStringAsync().then(take, () => setReport({ error: { key: 'paste.denied' } }));
    }
    return { entry: { onChange: setValue, onKeyboardChange }, paste };
  }, [place, decimalSep, getValues, setValue, setValues, close]);

  return { ...actions, report };
}
