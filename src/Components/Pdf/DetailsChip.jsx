import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, Sheet, Text, TextField } from '@/Components/Kit';
import { LONGEST_NOTES } from '@/constants/records';
import { usePdfStore } from '@/stores/usePdfStore';
import { useRecordStore } from '@/stores/useRecordStore';

/** Opens the name, course and notes in a sheet. However that is closed, what was typed is kept. */
export default function DetailsChip({ choices, style }) {
  const { t } = useTranslation();
  const remember = usePdfStore((state) => state.remember);
  const annotate = useRecordStore((state) => state.annotate);
  const [draft, setDraft] = useState(choices);
  const [isOpen, setOpen] = useState(false);

  function close() {
    remember({ name: draft.name, course: draft.course });
    if (draft.notes !== choices.notes) annotate({ notes: draft.notes });
    setOpen(false);
  }

  const field = (key) => ({
    label: t(`pdf.details.${key}`),
    value: draft[key],
    onChangeText: (text) => setDraft({ ...draft, [key]: text }),
  });

  return (
    <>
      <Chip
        icon="file-document-edit-outline"
        label={t('pdf.details.title')}
        onPress={() => setOpen(true)}
        style={style}
      />
      <Sheet
        visible={isOpen}
        title={t('pdf.details.title')}
        onClose={close}
        footer={<Button grow label={t('pdf.details.done')} onPress={close} />}
      >
        <TextField {...field('name')} autoComplete="name" autoCapitalize="words" />
        <TextField {...field('course')} />
        <Text variant="caption" color="softInk">
          {t('pdf.details.remembered')}
        </Text>
        <TextField {...field('notes')} multiline maxLength={LONGEST_NOTES} />
      </Sheet>
    </>
  );
}
