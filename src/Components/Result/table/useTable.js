import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { indicesOf, pageAt } from '@/presentation/result/paging';
import { columnsOf } from '@/presentation/result/tableLayout';
import { size } from '@/theme/tokens';
import { usePane } from '../ResultScroll';

export const FONT_SIZE = 14;
// Each column gives up this many ems of its padding if the table then needs no scrolling.
const GREATEST_SQUEEZE = 0.6;
const WIDEST_FIXED_SHARE = 0.4;

/** The chosen table and page, which its pinned head and its body share. Nothing is written until it `isShown`. */
export function useTable(tables, isShown) {
  const [{ choice, pageNumber }, setPlace] = useState({ choice: 0, pageNumber: 0 });
  const scrollX = useSharedValue(0);

  return useMemo(() => {
    if (!isShown) return null;
    const table = tables[choice];
    const page = pageAt(pageNumber, table.rowCount);
    const rows = indicesOf(page).map((index) => table.rowAt(index));
    return {
      ...table,
      choice,
      page,
      rows,
      columns: columnsOf(table.columns, rows),
      scrollX,
      choose: (index) => setPlace({ choice: index, pageNumber: 0 }),
      turnTo: ({ number }) => setPlace({ choice, pageNumber: number }),
    };
  }, [tables, isShown, choice, pageNumber, scrollX]);
}

/**
 * The columns in points, spread over the pane if they do not fill it: the one that is `fixed`, unless it would
 * leave too little room, and those that are `moving`, with the width of each part.
 */
export function useColumns({ columns }) {
  const em = FONT_SIZE * useWindowDimensions().fontScale;
  const room = usePane().width - 2 * size.border;

  return useMemo(() => {
    const count = columns[0].width * em <= WIDEST_FIXED_SHARE * room ? 1 : 0;
    const fixedWidth = count * columns[0].width * em;
    const needed = columns.reduce((sum, { width }) => sum + width * em, 0);
    const slack = (room - needed) / (columns.length - count);
    const fits = slack >= -GREATEST_SQUEEZE * em;
    const spare = fits ? slack : 0;
    const placed = (column, shift) => ({
      ems: column,
      left: column.left * em + shift,
      width: column.width * em,
    });
    return {
      em,
      rowHeight: Math.round(1.5 * em + 20),
      fixed: columns.slice(0, count).map((column) => placed(column, 0)),
      fixedWidth,
      moving: columns.slice(count).map((column, i) => placed(column, (i + 0.5) * spare - fixedWidth)),
      movingWidth: (fits ? room : needed) - fixedWidth,
      shownWidth: room - fixedWidth,
    };
  }, [columns, em, room]);
}
