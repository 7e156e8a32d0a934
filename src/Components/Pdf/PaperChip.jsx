import { useTranslation } from 'react-i18next';
import { Chip } from '@/Components/Kit';
import { usePdfStore } from '@/stores/usePdfStore';

/** Names the paper, and changes to the other one when pressed. */
export default function PaperChip() {
  const { t } = useTranslation();
  const { paper, remember } = usePdfStore();
  const other = paper === 'a4' ? 'letter' : 'a4';

  return (
    <Chip
      label={t(`pdf.paper.${paper}`)}
      aria-label={t('pdf.paper.change', { paper: t(`pdf.paper.${paper}`), other: t(`pdf.paper.${other}`) })}
      trailingIcon="swap-horizontal"
      onPress={() => remember({ paper: other })}
    />
  );
}
