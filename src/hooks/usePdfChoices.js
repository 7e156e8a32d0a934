import { useMemo, useState } from 'react';
import { defaultChoices } from '@/presentation/document/choices';
import { usePdfStore } from '@/stores/usePdfStore';
import { useWording } from './useWording';

/** The document's `choices`: its defaults, what is remembered, and what the student changes on this screen. */
export function usePdfChoices(record, worksheet) {
  const { language } = useWording();
  const { name, course, paper } = usePdfStore();
  const [defaults] = useState(() => defaultChoices(record, worksheet, language));
  const [typedTitle, setTypedTitle] = useState(defaults.title);
  const [include, setInclude] = useState(defaults.include);

  const title = typedTitle.trim() || defaults.title;
  const { notes } = record;
  const choices = useMemo(
    () => ({ ...defaults, title, name, course, notes, paper, include }),
    [defaults, title, name, course, notes, paper, include],
  );
  const changeInclude = (changes) => setInclude((current) => ({ ...current, ...changes }));
  return { choices, typedTitle, setTypedTitle, changeInclude };
}
