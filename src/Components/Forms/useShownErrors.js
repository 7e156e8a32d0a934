import { useEffect, useState } from 'react';
import { useWording } from '@/hooks/useWording';
import { wordNotice } from '@/presentation/notices';
import { useKeypad } from './keypad/keypadStore';

/** A message about several fields stands under the last of them. */
export const ownerOf = ([name, notice]) => notice.fields?.at(-1) ?? name;

const PAUSE_MS = 600;
// What every expression passes through on its way to being typed.
const UNFINISHED = [
  'input.empty',
  'input.emptyBrackets',
  'input.missingAfter',
  'symbolic.input.bothBounds',
  'symbolic.input.bothOrNoBounds',
];

/**
 * Words the errors that are worth showing now. While a field is being typed into, a new error waits for a
 * pause, and the field's being unfinished is no error yet.
 */
export function useShownErrors(errors, precision) {
  const wording = useWording();
  const typingIn = useKeypad((state) => state.active?.name.split('.')[0]);
  const [settled, setSettled] = useState(errors);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(errors), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [errors]);

  const isDue = ([name, { key }]) =>
    !typingIn || (settled?.[name]?.key === key && !(name === typingIn && UNFINISHED.includes(key)));
  const worded = ([name, notice]) => [
    name,
    {
      ...wordNotice(notice, { precision, ...wording }),
      facts: notice.facts,
      owner: ownerOf([name, notice]),
    },
  ];
  return Object.fromEntries(
    Object.entries(errors ?? {})
      .filter(isDue)
      .map(worded),
  );
}
