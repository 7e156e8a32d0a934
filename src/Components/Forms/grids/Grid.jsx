import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Text } from '@/Components/Kit';
import { RichText } from '@/Components/Math';
import { useStyles } from '@/hooks/useTheme';
import Cell from './Cell';

const DIGIT_WIDTH = 10.5;
const CELL_PADDING = 10;
// A column widens in a few jumps, so that typing seldom moves the grid.
const LENGTHS = [4, 7, 11, 18];

function widthOf(rows, column, fontScale) {
  const longest = Math.max(...rows.map((cells) => cells[column].value.length));
  const length = LENGTHS.find((room) => room >= longest) ?? LENGTHS.at(-1);
  return length * DIGIT_WIDTH * fontScale + CELL_PADDING;
}

/**
 * Rows of cells `{ name, value, invalid, … }` under `headings`, which scroll sideways past the row numbers. A bar
 * stands before the column `divider`, and `rowAction(row)` after each row. `entry` comes from useEntry.
 */
export default function Grid({ headings, rows, divider, rowAction, entry }) {
  const styles = useStyles(makeStyles);
  const { fontScale } = useWindowDimensions();
  const widths = headings.map((_, column) => widthOf(rows, column, fontScale));
  const withBar = (parts, bar) =>
    divider ? [...parts.slice(0, divider), <View key="bar" style={bar} />, ...parts.slice(divider)] : parts;

  const margin = (partOf) => (
    <View style={styles.rows}>
      <Text aria-hidden>{'\u00a0'}</Text>
      {rows.map((_, row) => (
        <View key={row} style={styles.beside}>
          {partOf(row)}
        </View>
      ))}
    </View>
  );
  const rowNumber = (row) => (
    <Text aria-hidden variant="caption" color="softInk" style={styles.number}>
      {rows.length > 1 && row + 1}
    </Text>
  );
  const heading = (text, column) => (
    <RichText key={text} color="softInk" style={[styles.heading, { width: widths[column] }]}>
      {text}
    </RichText>
  );
  const cell = ({ value, ...props }, column) => (
    <Cell key={props.name} width={widths[column]} {...props} {...entry} />
  );

  return (
    <View style={styles.grid}>
      {margin(rowNumber)}
      <ScrollView
        horizontal
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fill}
      >
        <View style={[styles.fill, styles.rows]}>
          <View aria-hidden style={styles.row}>
            {withBar(headings.map(heading), styles.gap)}
          </View>
          {rows.map((cells, row) => (
            <View key={row} style={styles.row}>
              {withBar(cells.map(cell), [styles.gap, styles.bar])}
            </View>
          ))}
        </View>
      </ScrollView>
      {rowAction && margin(rowAction)}
    </View>
  );
}

const makeStyles = ({ colors, size, space }) =>
  StyleSheet.create({
    grid: { flexDirection: 'row' },
    fill: { flexGrow: 1 },
    rows: { gap: space.xs, paddingBottom: space.xs, paddingHorizontal: 2 },
    row: { flexDirection: 'row', gap: space.xs },
    beside: { flex: 1, justifyContent: 'center' },
    number: { minWidth: 14, textAlign: 'center' },
    heading: { flexGrow: 1, textAlign: 'center' },
    gap: { width: size.border, marginHorizontal: 2 },
    bar: { marginVertical: -space.xs / 2, backgroundColor: colors.line },
  });
