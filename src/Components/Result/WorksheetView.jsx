import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/Components/Kit';
import GraphPane from './GraphPane';
import ResultScroll from './ResultScroll';
import Stepper from './steps/Stepper';
import StepsPane from './steps/StepsPane';
import { useStepSelection } from './steps/useStepSelection';
import TableChoices from './table/TableChoices';
import TableHead from './table/TableHead';
import TablePane from './table/TablePane';
import { useTable } from './table/useTable';

/** A `summary` above those of the steps, the table and the graph that the worksheet has. */
export default function WorksheetView({ worksheet, summary }) {
  const { t } = useTranslation();
  const { steps, tables, plots } = worksheet;
  const options = Object.entries({ steps: steps.count, table: tables.length, graph: plots.length })
    .filter(([, count]) => count > 0)
    .map(([value]) => ({ value, label: t(`result.tabs.${value}`) }));

  const [tab, setTab] = useState(options[0]?.value);
  const [plotChoice, setPlotChoice] = useState(0);
  const selection = useStepSelection();
  const table = useTable(tables, tab === 'table');
  const isSteppable = steps.count > 1 && (tab === 'steps' || plots.some((plot) => plot.followsStep));

  const tabs = (
    <>
      {options.length > 1 && (
        <Segmented tabs label={t('result.views')} options={options} value={tab} onChange={setTab} />
      )}
      {table && <TableChoices tables={tables} table={table} />}
    </>
  );
  const bar = table ? (
    <TableHead table={table} />
  ) : (
    isSteppable && <Stepper count={steps.count} selection={selection} />
  );

  return (
    <ResultScroll summary={summary} tabs={tabs} bar={bar}>
      {steps.count > 0 && <StepsPane worksheet={worksheet} selection={selection} hidden={tab !== 'steps'} />}
      {table && <TablePane key={table.choice} table={table} />}
      {tab === 'graph' && (
        <GraphPane
          worksheet={worksheet}
          choice={plotChoice}
          onChoose={setPlotChoice}
          step={selection.selected}
        />
      )}
    </ResultScroll>
  );
}
