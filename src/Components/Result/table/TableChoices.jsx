import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/Components/Kit';
import { RichText } from '@/Components/Math';
import TablePager from './TablePager';

/** Which of the tables, and which page of it, where there is a choice. */
export default function TableChoices({ tables, table }) {
  const { t } = useTranslation();
  const options = tables.map(({ title }, value) => ({ value, label: <RichText>{title}</RichText> }));

  return (
    <>
      {tables.length > 1 && (
        <ChipRow
          label={t('result.tabs.table')}
          options={options}
          value={table.choice}
          onChange={table.choose}
        />
      )}
      <TablePager table={table} />
    </>
  );
}
