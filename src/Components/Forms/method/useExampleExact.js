import { useEffect } from 'react';

// Tolerances, step sizes and counts all have a lower bound, and change the estimate but not the problem.
const posesProblem = ({ type, required, min }) => required && min === null && type !== 'choice';

/** An example's exact value belongs to that example: it is cleared when the example is made another problem. */
export function useExampleExact({ getValues, setValue, subscribe }, method, examples) {
  useEffect(() => {
    const keys = method.params.filter(posesProblem).map(({ key }) => key);
    const isExample = (values) =>
      examples.some(({ inputs }) => ['exact', ...keys].every((key) => inputs[key] === values[key]));
    let before = getValues();

    function callback({ name, values }) {
      const isOutdated = keys.includes(name) && values.exact && isExample(before) && !isExample(values);
      before = { ...values };
      if (isOutdated) setValue('exact', '');
    }
    return subscribe({ formState: { values: true }, callback });
  }, [getValues, setValue, subscribe, method, examples]);
}
