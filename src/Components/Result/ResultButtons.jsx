import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import SolveButton from '@/Components/Forms/SolveButton';
import SaveButton from '@/Components/History/SaveButton';
import { Button } from '@/Components/Kit';
import { space } from '@/theme/tokens';

const LEAST_WIDTH_FOR_ICONS = 390;
const COMPACT = { icon: null, grow: true, faceStyle: { paddingHorizontal: space.xs } };

/** Edit, Save and Export, or the progress of `task` while it solves the problem again. */
export default function ResultButtons({ record, task, onEdit, onExport }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const fit = width / fontScale < LEAST_WIDTH_FOR_ICONS && COMPACT;
  if (task.isRunning) return <SolveButton task={task} />;

  return (
    <>
      <Button variant="secondary" icon="pencil-outline" label={t('result.edit')} onPress={onEdit} {...fit} />
      <SaveButton record={record} {...fit} />
      <Button grow label={t('result.export')} onPress={onExport} {...fit} />
    </>
  );
}
