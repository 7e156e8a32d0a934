import { useTranslation } from 'react-i18next';
import Pager from '../Pager';
import { usePane } from '../ResultScroll';

export default function TablePager({ table }) {
  const { t } = useTranslation();
  const { scrollIntoView, maxVisibleHeight } = usePane();
  // Rows are numbered from 0 or from 1, to match the first column.
  const firstRowNumber = table.rows[0]?.[0] === String(table.page.start) ? 0 : 1;

  const goToPage = (page) => {
    table.turnTo(page);
    scrollIntoView(0, maxVisibleHeight);
  };

  return (
    <Pager
      title={t('result.rows')}
      count={table.rowCount}
      page={table.page}
      getItemLabel={(index) => firstRowNumber + index}
      onChange={goToPage}
    />
  );
}
