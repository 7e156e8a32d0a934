import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { HtmlPage } from '@/Components/Math';
import stepsPage from '@/generated/stepsPage';
import { indicesOf, pageHolding } from '@/presentation/result/paging';
import { PROBLEM } from './useStepSelection';

// A closed card and its gap take at least this many points.
const CARD_PITCH = 62;

function problemCard({ problem, method }, { opened }, badge) {
  const parts = [
    { lines: [], sentence: problem.statement },
    { lines: problem.lines, sentence: method.text },
    { lines: method.lines },
  ];
  return { index: PROBLEM, badge, title: problem.brief, parts: opened.includes(PROBLEM) ? parts : undefined };
}

function stepCards({ steps }, { selected, opened }, reach) {
  const page = pageHolding(selected, steps.count);
  const lastInSight = Math.max(selected, page.start + reach / CARD_PITCH);
  return indicesOf(page).map((index) => ({
    index,
    badge: index + 1,
    isSelected: index === selected,
    title: index <= lastInSight || opened.includes(index) ? steps.titleAt(index) : undefined,
    parts: opened.includes(index) ? [steps.at(index)] : undefined,
  }));
}

/**
 * The cards of the page of steps that holds the selected one, as one HTML page that is as tall as they are.
 * Only those within `reach` points of its top are written and typeset. `onPlaced({ turn, top, height })` tells
 * where the selected card lies.
 */
export default function StepList({ worksheet, selection, reach = Infinity, onPlaced, ...props }) {
  const { t } = useTranslation();

  const content = useMemo(() => {
    const cards = stepCards(worksheet, selection, reach);
    const opensWithProblem = worksheet.method && !(cards[0]?.index > 0);
    if (opensWithProblem) cards.unshift(problemCard(worksheet, selection, t('result.problem')));
    return { cards, turn: selection.turn };
  }, [worksheet, selection, reach, t]);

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
