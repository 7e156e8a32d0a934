import { StyleSheet, View } from 'react-native';
import { CellText, RichText } from '@/Components/Math';
import { cellEms } from '@/presentation/typeset/textWidth';
import { space } from '@/theme/tokens';
import { type } from '@/theme/typography';

const SMALLEST_FONT = 11;

/** A value of many digits takes a row of its own after the others, and shrinks to stay on one line. */
export default function Stats({ stats, width }) {
  const fitting = (value) => width / cellEms(value);
  const isLong = ({ value }) => fitting(value) < 2 * type.strong.fontSize;
  const ordered = [...stats.filter((stat) => !isLong(stat)), ...stats.filter(isLong)];
  const sizeOf = (value) => Math.max(SMALLEST_FONT, Math.min(type.strong.fontSize, fitting(value)));

  return (
    <View style={styles.stats}>
      {ordered.map(({ label, value }) => (
        <View key={label} accessible style={styles.stat}>
          <RichText variant="overline" color="softInk">
            {label}
          </RichText>
          <CellText variant="strong" cell={value} style={{ fontSize: sizeOf(value) }} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.sm,
  },
  stat: { maxWidth: '100%' },
});
