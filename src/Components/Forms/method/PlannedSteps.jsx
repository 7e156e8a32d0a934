import { useTranslation } from 'react-i18next';
import { Text } from '@/Components/Kit';
import { arithmeticOf } from '@/engine/arithmetic';

export default function PlannedSteps({ method, problem, precision }) {
  const { t } = useTranslation();
  const isKnown = method.params.every(({ key, type }) => type !== 'number' || key in problem);
  const count = isKnown && method.plannedSteps(problem, arithmeticOf(precision.arithmetic));
  if (!Number.isSafeInteger(count) || count < 1) return null;

  return (
    <Text variant="label" color="blue" aria-live="polite">
      {t('form.plannedSteps', { count })}
    </Text>
  );
}
