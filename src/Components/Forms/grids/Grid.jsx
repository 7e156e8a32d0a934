import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Text } from '@/Components/Kit';
import { RichText } from '@/Components/Math';
import { useStyles } from '@/hooks/useTheme';
import MathInput from '../MathInput';

const CELL_WIDTH = 52;

const Cell = memo(function Cell({ name, value, onChange, onKeyboardChange, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const [key, row, column] = name.split('.');

  return (
    <MathInput
      name={name}
      value={value}
      aria-label={t([`form.cell.${key}${column}`, `form.cell.${key}`], {
        row: Number(row) + 1,
        column: Number(column) + 1,
      })}
      replaces
      onChange={(text) => onChange(name, text)}
      onKeyboardChange={(text) => onKeyboardChange(name, text)}
      style={styles.column}
      inputStyle={styles.cell}
      {...props}
    />
  );
});

/**
 * Rows of cells `{ name, value, invalid, placeholder }` under `headings`, scrolling sideways when they
 * must. A bar stands before the column `divider`, and `rowAction(row)` after each row. `entry` is from useEntry.
 */
export default function Grid({ headings, rows, divider, rowAction, entry }) {
  const styles = useStyles(makeStyles);
  const { fontScale } = useWindowDimensions();
  const isNumbered = rows.length > 1;
  const withBar = (parts, bar) =>
    divider ? [...parts.slice(0, divider), <View key="bar" style={bar} />, ...parts.slice(divider)] : parts;

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fill}
    >
      <View style={[styles.grid, { width: headings.length * (CELL_WIDTH * fontScale + 4) }]}>
        <View aria-hidden style={[styles.row, rowAction && styles.beforeAction]}>
          {isNumbered && <View style={styles.number} />}
          {withBar(
            headings.map((heading) => (
              <RichText key={heading} color="softInk" style={[styles.column, styles.centred]}>
                {heading}
              </RichText>
            )),
            styles.gap,
          )}
        </View>
        {rows.map((cells, row) => (
          <View key={row} style={styles.row}>
            {isNumbered && (
              <Text
                aria-hidden
                variant="caption"
                color="softInk"
                maxFontSizeMultiplier={1}
                style={[styles.number, styles.centred]}
              >
                {row + 1}
              </Text>
            )}
            {withBar(
              cells.map((cell) => <Cell key={cell.name} {...cell} {...entry} />),
              [styles.gap, styles.bar],
            )}
            {rowAction?.(row)}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const makeStyles = ({ colors, size, space }) =>
  StyleSheet.create({
    fill: { flexGrow: 1 },
    grid: { flexGrow: 1, gap: space.xs, paddingBottom: space.xs, paddingHorizontal: 2 },
    row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    beforeAction: { paddingRight: size.target + space.xs },
    number: { width: 18 },
    column: { flex: 1 },
    centred: { textAlign: 'center' },
    cell: { paddingHorizontal: 2, fontSize: 16, textAlign: 'center' },
    gap: { width: size.border, marginHorizontal: 2 },
    bar: { alignSelf: 'stretch', marginVertical: -space.xs / 2, backgroundColor: colors.line },
  });
