import { useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '@/Components/Kit';
import { RichText } from '@/Components/Math';
import { listOf } from '@/engine/lists';
import { placeInSystem, resized } from '@/engine/paste/placing';
import { blames } from '../grids/cells';
import Grid from '../grids/Grid';
import GridCard from '../grids/GridCard';
import { useEntry } from '../grids/useEntry';

/** Lays what is typed over what was there before, at any depth. */
const overlaid = (before = [], typed) =>
  Array.isArray(typed)
    ? [...typed.map((part, index) => overlaid(before[index], part)), ...before.slice(typed.length)]
    : typed;

/** The matrix A with its right-hand side b beside it, and the start vector x0 below, where a method has them. */
export default function MatrixPart({ params, guide, values, errors, messages }) {
  const { t } = useTranslation();
  const { getValues, setValues } = useFormContext();
  const { entry, ...pasting } = useEntry(placeInSystem);
  const largest = useRef({});
  const [{ min, max }] = params;
  const { A, b, x0 } = values;
  const size = A.length;

  // Cells that a smaller size hides come back with a larger one.
  function resize(next) {
    for (const { key } of params) largest.current[key] = overlaid(largest.current[key], getValues(key));
    setValues(resized(largest.current, next));
  }

  const cell = (key, value, row, column) => ({
    name: column === undefined ? `${key}.${row}` : `${key}.${row}.${column}`,
    value,
    invalid: blames(errors[key], row, column ?? 0),
    placeholder: '0',
  });
  const rows = A.map((cells, row) => [
    ...cells.map((value, column) => cell('A', value, row, column)),
    ...(b ? [cell('b', b[row], row)] : []),
  ]);
  const unknowns = listOf(size, (index) => `$x_{${index + 1}}$`);

  const sizer = (
    <View style={styles.sizer}>
      <IconButton
        icon="minus"
        label={t('form.smaller')}
        disabled={size <= min}
        onPress={() => resize(size - 1)}
      />
      <Text variant="heading" aria-live="polite" style={styles.size}>{`${size} × ${size}`}</Text>
      <IconButton
        icon="plus"
        label={t('form.larger')}
        disabled={size >= max}
        onPress={() => resize(size + 1)}
      />
    </View>
  );

  return (
    <GridCard title={b ? t('form.system') : guide.labels.A} tools={sizer} {...pasting}>
      <Grid headings={b ? [...unknowns, '$b$'] : unknowns} rows={rows} divider={b && size} entry={entry} />
      {x0 && (
        <View>
          <RichText variant="label" color="softInk">
            {guide.labels.x0}
          </RichText>
          <Grid headings={unknowns} rows={[x0.map((value, row) => cell('x0', value, row))]} entry={entry} />
        </View>
      )}
      {messages}
    </GridCard>
  );
}

const styles = StyleSheet.create({
  sizer: { flexDirection: 'row', alignItems: 'center' },
  size: { minWidth: 60, paddingHorizontal: 4, textAlign: 'center' },
});
