import { useTranslation } from 'react-i18next';
import { pageHolding } from '@/presentation/result/paging';
import Pager from '../Pager';

export default function StepPager({ count, selection }) {
  const { t } = useTranslation();
  return (
    <Pager
      title={t('result.tabs.steps')}
      count={count}
      page={pageHolding(selection.selected, count)}
      getItemLabel={(index) => index + 1}
      onChange={(page) => selection.goTo(page.start)}
    />
  );
}
