import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Plot } from '@/Components/Plot';
import LastKnown from '../LastKnown';

function Sketch({ scene }) {
  const { t } = useTranslation();
  return (
    <LastKnown value={scene}>{(shown) => <Plot quiet scene={shown} label={t('form.sketch')} />}</LastKnown>
  );
}

export default memo(Sketch);
