import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, IconButton, Sheet } from '@/Components/Kit';
import { pageAt, pageCountOf } from '@/presentation/result/paging';
import { space } from '@/theme/tokens';

function PageChoices({ count, current, rangeOf, onChoose }) {
  const pages = Array.from({ length: pageCountOf(count) }, (_, number) => pageAt(number, count));

  return (
    <View role="radiogroup" style={styles.choices}>
      {pages.map((page) => (
        <Chip
          key={page.number}
          role="radio"
          label={rangeOf(page)}
          selected={page.number === current.number}
          onPress={() => onChoose(page)}
          style={styles.choice}
        />
      ))}
    </View>
  );
}

/** Turns the pages of `count` items, or jumps to any, if there is more than one. `labelAt` names an item. */
export default function Pager({ title, count, page, labelAt, onChange }) {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  if (pageCountOf(count) === 1) return null;

  const rangeOf = ({ start, end }) => `${labelAt(start)}–${labelAt(end - 1)}`;
  const turnBy = (pages) => () => onChange(pageAt(page.number + pages, count));
  const choose = (chosen) => {
    setChoosing(false);
    onChange(chosen);
  };

  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-double-left"
        label={t('result.previousPage')}
        disabled={page.start === 0}
        onPress={turnBy(-1)}
      />
      <Chip
        label={`${title} ${rangeOf(page)}`}
        trailingIcon="chevron-down"
        accessibilityHint={t('result.goToPage')}
        onPress={() => setChoosing(true)}
        style={styles.current}
      />
      <IconButton
        icon="chevron-double-right"
        label={t('result.nextPage')}
        disabled={page.end === count}
        onPress={turnBy(1)}
      />
      <Sheet visible={isChoosing} title={t('result.goToPage')} onClose={() => setChoosing(false)}>
        <PageChoices count={count} current={page} rangeOf={rangeOf} onChoose={choose} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  current: { flex: 1, marginHorizontal: space.md },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: { flexGrow: 1, minWidth: 112 },
});
