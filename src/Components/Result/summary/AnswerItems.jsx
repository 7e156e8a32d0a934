import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { CellText, RichText } from '@/Components/Math';
import { answerLayout } from '@/presentation/result/answerLayout';
import { space } from '@/theme/tokens';

/** The numbers of an answer: one in large type, a few under their labels, or many as a list. */
export default function AnswerItems({ items, width, isQuiet }) {
  const { fontScale } = useWindowDimensions();
  const { columns, isList, fontFamily, fontSize } = answerLayout(items, width / fontScale, isQuiet);

  return (
    <View testID="answer" style={styles.items}>
      {items.map(({ label, value }, index) => (
        <View
          key={index}
          accessible
          style={[isList && styles.listed, { width: `${Math.floor(100 / columns)}%` }]}
        >
          {label && (
            <RichText color="softInk" style={styles.label}>
              {label}
            </RichText>
          )}
          <CellText
            cell={value}
            color="accent"
            style={[styles.value, { fontFamily, fontSize, lineHeight: 1.3 * fontSize }]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  listed: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
  label: { minWidth: 24, fontSize: 14 },
  value: { maxWidth: '100%' },
});
