import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/Components/Kit';

export const ALL = 'all';

export const inCategory = (chosen) => (item) => chosen === ALL || item.category === chosen;

const LABELS = { [ALL]: 'common.all', symbolic: 'common.tabs.Symbolic' };

export default function CategoryChips({ categories, ...props }) {
  const { t } = useTranslation();
  const options = [ALL, ...categories].map((value) => ({
    value,
    label: t(LABELS[value] ?? `${value}.chip`),
  }));
  return <ChipRow label={t('common.category')} options={options} {...props} />;
}
