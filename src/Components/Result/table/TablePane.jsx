import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { useScrollIntoViewOnMount } from '../ResultScroll';
import TableBody from './TableBody';
import TablePager from './TablePager';
import { useColumns } from './useTable';

const MIN_VISIBLE_ROW_COUNT = 4;

export default function TablePane({ table }) {
  const { rowHeight } = useColumns(table);
  useScrollIntoViewOnMount(Math.min(table.rows.length, MIN_VISIBLE_ROW_COUNT) * rowHeight);

  return (
    <View style={styles.pane}>
      <TableBody table={table} />
      <TablePager table={table} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { gap: space.md },
});
