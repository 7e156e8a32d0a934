import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/Components/Kit';
import { pageCountOf } from '@/presentation/result/paging';
import GraphPane from './GraphPane';
import ResultScroll from './ResultScroll';
import Stepper from './steps/Stepper';
import StepsPane from './steps/StepsPane';
import { useStepSelection } from './steps/useStepSelection';
import TableControls from './table/TableControls';
import TableHead from './table/TableHead';
import TablePane from './table/TablePane';
import { useTable } from './table/useTable';

/** Renders `summary` above the Steps, Table and Graph tabs. A tab without content in `worksheet` is omitted. */
export default function WorksheetView({ worksheet, summary }) {
  const { t } = useTranslation();
  const { steps, tables, plots } = worksheet;
  const options = Object.entries({ steps: steps.count, table: tables.length, graph: plots.length })
    .filter(([, count]) => count > 0)
    .map(([value]) => ({ value, label: t(`result.tabs.${value}`) }));

  const [tab, setTab] = useState(options[0]?.value);
  const [plotIndex, setPlotIndex] = useState(0);
  const selection = useStepSelection();
  const table = useTable(tables, tab === 'table');
  const hasTableControls = table !== null && (tables.length > 1 || pageCountOf(table.rowCount) > 1);
  const hasStepper = steps.count > 1 && (tab === 'steps' || plots.some((plot) => plot.followsStep));

  const tabs = options.length > 1 && (
    <Segmented tabs label={t('result.views')} options={options} value={tab} onChange={setTab} />
  );
  const tableControls = hasTableControls && <TableControls tables={tables} table={table} />;
  const stepper = hasStepper && <Stepper count={steps.count} selection={selection} />;

  return (
    <ResultScroll
      summary={summary}
      tabs={tabs}
      controls={tab === 'table' ? tableControls : stepper}
      tableHeader={table && <TableHead table={table} />}
    >
      {steps.count > 0 && <StepsPane worksheet={worksheet} selection={selection} hidden={tab !== 'steps'} />}
      {table && <TablePane key={table.choice} table={table} />}
      {tab === 'graph' && (
        <GraphPane
          worksheet={worksheet}
          plotIndex={plotIndex}
          onSelectPlot={setPlotIndex}
          stepIndex={selection.selected}
        />
      )}
    </ResultScroll>
  );
}
