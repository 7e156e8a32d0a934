import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Sheet, TextField } from '@/Components/Kit';
import { LONGEST_NOTES } from '@/constants/records';
import { useRecordStore } from '@/stores/useRecordStore';

/** Opens the open record's notes in a sheet. However that is closed, what was typed is kept. */
export default function NotesButton({ notes }) {
  const { t } = useTranslation();
  const annotate = useRecordStore((state) => state.annotate);
  const [draft, setDraft] = useState(null);

  function close() {
    if (draft !== null && draft !== notes) annotate({ notes: draft.trim() });
    setDraft(null);
  }

  return (
    <>
      <IconButton
        icon={notes ? 'note-text' : 'note-plus-outline'}
        color={notes ? 'accent' : 'ink'}
        label={t(notes ? 'result.editNotes' : 'result.addNotes')}
        onPress={() => setDraft(notes)}
      />
      <Sheet
        visible={draft !== null}
        title={t('result.notes')}
        onClose={close}
        footer={<Button grow label={t('result.done')} onPress={close} />}
      >
        <TextField
          multiline
          autoFocus
          maxLength={LONGEST_NOTES}
          label={t('result.notesLabel')}
          value={draft ?? notes}
          onChangeText={setDraft}
        />
      </Sheet>
    </>
  );
}
