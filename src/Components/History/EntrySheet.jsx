import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Sheet, TextField } from '@/Components/Kit';
import { LONGEST_NOTES, LONGEST_TITLE } from '@/constants/records';
import { useWording } from '@/hooks/useWording';
import { summaryOf, titleOf } from '@/presentation/recordSummary';
import { useHistoryStore } from '@/stores/useHistoryStore';

/** An entry's menu, which turns into the form for its title and notes. Closing the form keeps what was typed. */
export default function EntrySheet({ entry, onClose }) {
  const { t } = useTranslation();
  const wording = useWording();
  const { annotate, remove } = useHistoryStore.getState();
  const [editing, setEditing] = useState(null);
  const [title, setTitle] = useState(entry.title ?? '');
  const [notes, setNotes] = useState(entry.notes);
  const [failed, setFailed] = useState(false);

  async function save() {
    if (await annotate(entry.id, { title: title.trim() || null, notes: notes.trim() })) onClose();
    else setFailed(true);
  }

  function discard() {
    remove(entry.id);
    onClose();
  }

  if (!editing) {
    return (
      <Sheet visible title={titleOf(entry, wording)} onClose={onClose}>
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('history.rename')}
          onPress={() => setEditing('title')}
        />
        <Button
          variant="secondary"
          icon="note-text-outline"
          label={t(entry.notes ? 'history.editNotes' : 'history.addNotes')}
          onPress={() => setEditing('notes')}
        />
        <Button variant="danger" icon="trash-can-outline" label={t('history.delete')} onPress={discard} />
      </Sheet>
    );
  }

  return (
    <Sheet
      visible
      title={t('history.titleAndNotes')}
      onClose={failed ? onClose : save}
      footer={<Button grow label={t('history.save')} onPress={save} />}
    >
      {failed && <Banner tone="bad" title={t('common.couldNotSave')} text={t('history.makeRoom')} />}
      <TextField
        label={t('history.title')}
        placeholder={summaryOf(entry, wording).name}
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={save}
        maxLength={LONGEST_TITLE}
        autoFocus={editing === 'title'}
        selectTextOnFocus
        enterKeyHint="done"
      />
      <TextField
        label={t('history.notes')}
        value={notes}
        onChangeText={setNotes}
        maxLength={LONGEST_NOTES}
        autoFocus={editing === 'notes'}
        multiline
      />
    </Sheet>
  );
}
