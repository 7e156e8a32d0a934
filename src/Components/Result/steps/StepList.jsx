import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { HtmlPage } from '@/Components/Math';
import stepsPage from '@/generated/stepsPage';
import { indicesOf, pageHolding } from '@/presentation/result/paging';
import { PROBLEM } from './useStepSelection';

// A closed card and its gap take at least this many points.
const CARD_PITCH = 62;

/** What an open card says: parts that each have `lines` of mathematics and then a `sentence`. */
function partsOf({ steps, problem, method }, index) {
  if (index !== PROBLEM) return [steps.at(index)];
  return [
    { lines: [], sentence: problem.statement },
    { lines: problem.lines, sentence: method?.text },
    { lines: method?.lines ?? [] },
  ];
}

/**
 * The cards of the page of steps that holds the selected one, as one HTML page that is as tall as they are.
 * Only those within `reach` points of its top are written and typeset. `onPlaced({ turn, top, height })` tells
 * where the selected card lies.
 */
export default function StepList({
  worksheet,
  selection,
  withProblem,
  reach = Infinity,
  onPlaced,
  ...props
}) {
  const { t } = useTranslation();
  const { selected, opened, turn } = selection;
  const parts = useMemo(
    () => new Map(opened.map((index) => [index, partsOf(worksheet, index)])),
    [worksheet, opened],
  );

  const content = useMemo(() => {
    const { steps, problem } = worksheet;
    const page = pageHolding(selected, steps.count);
    const lastInSight = Math.max(selected, ...parts.keys(), page.start + reach / CARD_PITCH);
    const card = (index, badge, title) => ({
      index,
      badge,
      title,
      parts: parts.get(index),
      isSelected: index === selected,
    });
    const cards = indicesOf(page).map((i) => card(i, i + 1, i <= lastInSight ? steps.titleAt(i) : undefined));
    if (withProblem && page.start === 0) cards.unshift(card(PROBLEM, t('result.problem'), problem.brief));
    return { cards, turn };
  }, [worksheet, selected, parts, turn, reach, withProblem, t]);

  function receive(message) {
    if (message.type === 'toggle') selection.toggle(message.index);
    if (message.type === 'placed') onPlaced?.(message);
  }

  return (
    <HtmlPage
      page={stepsPage}
      title={t('result.tabs.steps')}
      content={content}
      onMessage={receive}
      style={{ height: content.cards.length * CARD_PITCH }}
      {...props}
    />
  );
}
