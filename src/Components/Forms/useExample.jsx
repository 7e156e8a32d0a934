import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Snackbar } from '@/Components/Kit';

const UNDO_MS = 5000;

/** `takeExample(inputs)` fills the form, and for a while the `undoBar` offers back what was in it. */
export function useExample(form, fill) {
  const { t } = useTranslation();
  const [replaced, setReplaced] = useState(null);

  useEffect(() => {
    const timer = replaced && setTimeout(() => setReplaced(null), UNDO_MS);
    return () => clearTimeout(timer);
  }, [replaced]);

  function takeExample(inputs) {
    setReplaced(form.getValues());
    fill(inputs);
  }
  function undo() {
    fill(replaced);
    setReplaced(null);
  }

  const undoBar = replaced && (
    <Snackbar text={t('form.exampleTaken')} action={{ label: t('form.undo'), onPress: undo }} />
  );
  return { takeExample, undoBar };
}
