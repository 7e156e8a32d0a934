import { useMemo, useState } from 'react';

/** The index of the card before the first step, which opens but is never selected. */
export const PROBLEM = -1;

/**
 * The step that is `selected`, which the graph follows too, and the cards that are `opened`.
 * `turn` counts the times that the student has asked for a step, each of which should bring it into view.
 */
export function useStepSelection() {
  const [state, setState] = useState({ selected: 0, opened: [0], turn: 0 });

  return useMemo(() => {
    const goTo = (index) => setState(({ turn }) => ({ selected: index, opened: [index], turn: turn + 1 }));
    const toggle = (index) =>
      setState(({ selected, opened, turn }) => {
        if (opened.includes(index))
          return { selected, opened: opened.filter((other) => other !== index), turn };
        if (index === PROBLEM) return { selected, opened: [...opened, index], turn };
        return { selected: index, opened: [...opened, index], turn: turn + 1 };
      });
    return { ...state, goTo, toggle };
  }, [state]);
}
