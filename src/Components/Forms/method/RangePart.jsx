import { useFormContext } from 'react-hook-form';
import { Slider } from '@/Components/Kit';
import { toLocal } from '@/engine/expression/separator';
import { useWording } from '@/hooks/useWording';
import { spokenRich } from '@/presentation/typeset/speech';
import NumbersPart from './NumbersPart';

const STEP = 0.05;

/** A number between two bounds, which are themselves excluded: a field, and a slider that types into it. */
export default function RangePart(props) {
  const { language, decimalSep } = useWording();
  const { setValue } = useFormContext();
  const { params, guide, values, problem } = props;
  const [{ key, min, max }] = params;

  return (
    <>
      <NumbersPart {...props} />
      <Slider
        label={spokenRich(guide.labels[key], language)}
        value={Number(problem[key] ?? (min + max) / 2)}
        valueText={values[key]}
        min={min + STEP}
        max={max - STEP}
        step={STEP}
        onChange={(value) => setValue(key, toLocal(String(value), decimalSep))}
      />
    </>
  );
}
