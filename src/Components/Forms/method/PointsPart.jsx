import { memo, useCallback, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, IconButton } from '@/Components/Kit';
import { placeInPoints } from '@/engine/paste/placing';
import { blames } from '../grids/cells';
import Grid from '../grids/Grid';
import GridCard from '../grids/GridCard';
import { useEntry } from '../grids/useEntry';

const RemoveButton = memo(function RemoveButton({ row, disabled, onRemove }) {
  const { t } = useTranslation();
  const label = t('form.removePoint', { row: row + 1 });
  return (
    <IconButton
      icon="close"
      look="flat"
      color="softInk"
      label={label}
      disabled={disabled}
      onPress={() => onRemove(row)}
    />
  );
});

export default function PointsPart({ params: [{ min, max }], guide, values: { points }, errors, messages }) {
  const { t } = useTranslation();
  const { getValues, setValues } = useFormContext();
  const { entry, ...pasting } = useEntry(placeInPoints);
  const [hasAdded, setHasAdded] = useState(false);
  const remove = useCallback(
    (row) => setValues({ points: getValues('points').filter((_, index) => index !== row) }),
    [getValues, setValues],
  );
  function add() {
    setHasAdded(true);
    setValues({ points: [...getValues('points'), ['', '']] });
  }

  const rows = points.map((cells, row) =>
    cells.map((value, column) => ({
      name: `points.${row}.${column}`,
      value,
      invalid: blames(errors.points, row, column),
      autoFocus: hasAdded && column === 0 && cells.join('') === '',
    })),
  );

  return (
    <GridCard title={`${guide.labels.points} · ${points.length}`} {...pasting}>
      <Grid
        headings={['$x$', '$y$']}
        rows={rows}
        entry={entry}
        rowAction={(row) => <RemoveButton row={row} disabled={points.length <= min} onRemove={remove} />}
      />
      {messages}
      <Chip
        icon="plus"
        label={t(points.length < max ? 'form.addPoint' : 'form.tableFull', { max })}
        disabled={points.length >= max}
        onPress={add}
      />
    </GridCard>
  );
}
