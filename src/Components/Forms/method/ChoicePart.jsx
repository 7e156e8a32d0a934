import { ChoiceField } from '../fields/Choice';

export default function ChoicePart({ params: [{ key, options }], guide }) {
  const labelOf = (option) => guide.choiceLabels[option];
  return <ChoiceField name={key} label={guide.labels[key]} options={options} labelOf={labelOf} />;
}
