import { useTranslation } from 'react-i18next';
import { Banner } from '@/Components/Kit';
import { arithmeticOf } from '@/engine/arithmetic';
import { morePrecision } from '@/engine/run/outcomes';

/** Says when the decimals asked for, with a digit before the point, are more than the arithmetic has. */
export default function ShortOfDigits({ precision, onChange }) {
  const { t } = useTranslation();
  const ar = arithmeticOf(precision.arithmetic);
  const offer = precision.digits >= ar.digits && morePrecision(ar);
  if (!offer) return null;

  return (
    <Banner
      tone="warning"
      text={t('form.precision.short', { asked: precision.digits, digits: ar.digits })}
      action={{ label: t(offer.key), onPress: () => onChange(offer.precision) }}
    />
  );
}
