import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/Components/Forms/fields/Choice';
import FieldRow from '@/Components/Forms/fields/FieldRow';
import { Text } from '@/Components/Kit';

const LAYOUTS = { letter: 'name', letters: 'name', int: 'number', point: 'bound', bounds: 'bound' };

/** An operation's option `fields`. A blank variable is read from the expression. */
export default function Options({ fields, problem, errors, messages }) {
  const { t } = useTranslation();
  const unknowns = [problem.var].flat().join(' ');
  // The preview names a lone variable, but not an equation's unknowns.
  const placeholders = {
    letter: t('calculator.auto'),
    letters: unknowns && t('calculator.autoUnknowns', { unknowns }),
  };

  function inputsOf({ key, type, label = key }) {
    const input = (name, word, placeholder) => ({
      name,
      label: t(`symbolic.fields.${word}`),
      layout: LAYOUTS[type],
      invalid: Boolean(errors[key]),
      placeholder,
    });
    if (type !== 'bounds') return input(key, label, placeholders[type]);
    return ['from', 'to'].map((word, end) => input(`${key}.${end}`, word));
  }

  const choices = fields.filter(({ type }) => type === 'choice');
  return (
    <>
      <FieldRow
        fields={fields.filter((field) => !choices.includes(field)).flatMap(inputsOf)}
        messages={messages}
      />
      {problem.bounds === null && (
        <Text variant="caption" color="softInk">
          {t('calculator.noBounds')}
        </Text>
      )}
      {choices.map(({ key, options }) => (
        <ChoiceField
          key={key}
          name={key}
          label={t(`symbolic.fields.${key}`)}
          options={options}
          labelOf={(option) => t(`symbolic.sides.${option}`)}
        />
      ))}
    </>
  );
}
