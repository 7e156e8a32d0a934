import { useTranslation } from 'react-i18next';
import { Button } from '@/Components/Kit';
import { haptics } from '@/services/haptics';
import { saveStateOf, useHistoryStore } from '@/stores/useHistoryStore';
import { saveRecord } from '@/stores/useRecordStore';
import { showConfirmation } from '@/stores/useToastStore';

/** Saves a record to History, and then says that it is there. It is a Button, or the control `as`. */
export default function SaveButton({ record, as: Control = Button, ...props }) {
  const { t } = useTranslation();
  const state = useHistoryStore(saveStateOf(record.id));

  async function press() {
    const saved = await saveRecord(record);
    haptics.outcome(saved ? 'good' : 'bad');
    if (saved) showConfirmation(t('history.savedToHistory'));
  }

  return (
    <Control
      variant={state === 'saved' ? 'done' : 'secondary'}
      icon={state === 'saved' ? 'bookmark-check' : 'bookmark-outline'}
      label={t(state === 'saved' ? 'history.saved' : 'history.save')}
      busy={state === 'saving'}
      onPress={press}
      {...props}
    />
  );
}
