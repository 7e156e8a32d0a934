import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CellText } from '@/Components/Math';
import { useStyles } from '@/hooks/useTheme';
import { indentOf } from '@/presentation/result/tableLayout';
import { FONT_SIZE } from './useTable';

/** Those of a row's `cells` that lie in `columns`, at its `position` on the page. */
export default memo(function TableRow({ cells, columns, position, height, em, isAnswer, label }) {
  const styles = useStyles(makeStyles);

  return (
    <View
      accessible
      role="row"
      aria-label={label}
      style={[
        styles.row,
        position > 0 && styles.ruled,
        isAnswer && styles.answer,
        { top: position * height, height },
      ]}
    >
      {columns.map(({ ems, left, width }) => {
        const cell = cells[ems.index];
        return (
          cell !== '' && (
            <CellText
              key={ems.index}
              role="cell"
              cell={cell}
              style={[styles.cell, isAnswer && styles.bold, { left: left + indentOf(cell, ems) * em, width }]}
            />
          )
        );
      })}
    </View>
  );
});

const makeStyles = ({ colors, fonts }) =>
  StyleSheet.create({
    row: { position: 'absolute', left: 0, right: 0, justifyContent: 'center' },
    ruled: { borderTopWidth: 1, borderColor: colors.line },
    answer: { backgroundColor: colors.greenTint },
    cell: { position: 'absolute', fontSize: FONT_SIZE },
    bold: { fontFamily: fonts.bold },
  });
