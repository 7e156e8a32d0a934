import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '@/Components/Kit';
import { RichText } from '@/Components/Math';
import { space } from '@/theme/tokens';
import TablePager from './TablePager';

/** Selects one of `tables`, and a page of the selected `table`. */
export default function TableControls({ tables, table }) {
  const { t } = useTranslation();
  const options = tables.map(({ title }, value) => ({ value, label: <RichText>{title}</RichText> }));

  return (
    <View style={styles.controls}>
      {tables.length > 1 && (
        <ChipRow
          label={t('result.tabs.table')}
          options={options}
          value={table.choice}
          onChange={table.choose}
        />
      )}
      <TablePager table={table} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm },
});
