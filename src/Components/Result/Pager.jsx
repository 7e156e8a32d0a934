import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, IconButton, Sheet } from '@/Components/Kit';
import { pageAt, pageCountOf } from '@/presentation/result/paging';
import { maxToolbarFontScale, space } from '@/theme/tokens';

function PageOptions({ count, currentPage, formatRange, onSelect }) {
  const pages = Array.from({ length: pageCountOf(count) }, (_, pageNumber) => pageAt(pageNumber, count));

  return (
    <View role="radiogroup" style={styles.options}>
      {pages.map((page) => (
        <Chip
          key={page.number}
          role="radio"
          label={formatRange(page)}
          selected={page.number === currentPage.number}
          onPress={() => onSelect(page)}
          style={styles.option}
        />
      ))}
    </View>
  );
}

/** Pagination for `count` items; renders nothing for a single page. `getItemLabel(index)` returns an item's label. */
export default function Pager({ title, count, page, getItemLabel, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setSheetOpen] = useState(false);
  if (pageCountOf(count) === 1) return null;

  const formatRange = ({ start, end }) => `${getItemLabel(start)}–${getItemLabel(end - 1)}`;
  const goToPage = (pageNumber) => onChange(pageAt(pageNumber, count));
  const selectPage = (selectedPage) => {
    setSheetOpen(false);
    onChange(selectedPage);
  };

  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-double-left"
        label={t('result.previousPage')}
        disabled={page.start === 0}
        onPress={() => goToPage(page.number - 1)}
      />
      <Chip
        label={`${title} ${formatRange(page)}`}
        trailingIcon="chevron-down"
        maxFontSizeMultiplier={maxToolbarFontScale}
        accessibilityHint={t('result.goToPage')}
        onPress={() => setSheetOpen(true)}
        style={styles.current}
      />
      <IconButton
        icon="chevron-double-right"
        label={t('result.nextPage')}
        disabled={page.end === count}
        onPress={() => goToPage(page.number + 1)}
      />
      <Sheet visible={isSheetOpen} title={t('result.goToPage')} onClose={() => setSheetOpen(false)}>
        <PageOptions count={count} currentPage={page} formatRange={formatRange} onSelect={selectPage} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  current: { flex: 1, marginHorizontal: space.md },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: { flexGrow: 1, minWidth: 112 },
});
