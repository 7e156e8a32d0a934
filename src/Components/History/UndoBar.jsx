import { useTranslation } from 'react-i18next';
import { Snackbar } from '@/Components/Kit';
import { useWording } from '@/hooks/useWording';
import { titleOf } from '@/presentation/recordSummary';
import { useHistoryStore } from '@/stores/useHistoryStore';

export default function UndoBar() {
  const { t } = useTranslation();
  const wording = useWording();
  const trash = useHistoryStore((history) => history.trash);
  const undo = useHistoryStore((history) => history.undo);
  if (trash.length === 0) return null;

  const text =
    trash.length === 1
      ? t('history.deleted', { title: titleOf(trash[0], wording) })
      : t('history.severalDeleted', { total: trash.length });
  return <Snackbar text={text} action={{ label: t('history.undo'), onPress: undo }} />;
}
