import { useTranslation } from 'react-i18next';
import FieldRow from '../fields/FieldRow';

export default function NumbersPart({ params, guide, errors, messages }) {
  const { t } = useTranslation();
  const fields = params.map(({ key, required, takesPercent }) => ({
    name: key,
    label: guide.labels[key],
    layout: takesPercent ? 'tolerance' : 'number',
    invalid: Boolean(errors[key]),
    placeholder: required ? undefined : t('form.optional'),
  }));

  return <FieldRow fields={fields} messages={messages} />;
}
