import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/Components/Kit';
import { toTex } from '@/engine/expression/toTex';
import { isBlank } from '@/engine/run/fields';
import { useWording } from '@/hooks/useWording';
import { equation } from '@/presentation/lines';
import { sketchOf } from '@/presentation/sketch';
import ExpressionField from '../fields/ExpressionField';
import Sketch from './Sketch';

function layoutOf({ variables, sideOf }) {
  if (variables.includes('y')) return 'slope';
  return sideOf ? 'equation' : 'function';
}

export default function FunctionPart({ params: [param], guide, values, problem, errors, messages }) {
  const { t } = useTranslation();
  const { decimalSep } = useWording();
  const { key, required, variables } = param;
  const read = problem[key];
  const name = guide.previewName(key);
  const tex = read && toTex(read.tree, { decimalSep });
  const lines = useMemo(() => (tex ? [equation(name, tex)] : null), [name, tex]);
  const hasSketch = required && variables.length === 1;
  const isRefused = Boolean(errors.a && errors.b);
  const scene = useMemo(
    () => (hasSketch ? sketchOf(key, problem, { isRefused }) : null),
    [hasSketch, key, problem, isRefused],
  );

  const field = (
    <ExpressionField
      name={key}
      label={guide.labels[key]}
      layout={layoutOf(param)}
      invalid={Boolean(errors[key])}
      placeholder={required ? undefined : t('form.optional')}
      hasPreview={required || !isBlank(values[key])}
      messages={messages}
      lines={lines}
      hint={read?.hint}
      sketch={hasSketch && <Sketch scene={scene} />}
    />
  );
  return required ? <Card>{field}</Card> : field;
}
