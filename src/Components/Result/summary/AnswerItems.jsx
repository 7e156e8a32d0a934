import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { CellText, RichText } from '@/Components/Math';
import { cellEms } from '@/presentation/typeset/textWidth';
import { space } from '@/theme/tokens';
import { fonts } from '@/theme/typography';

const MOST_SIDE_BY_SIDE = 4;
// The display font's digits are this much wider than the text font's.
const DISPLAY_WIDTH = 1.16;
const LABEL_EMS = 2.4;

/** The type that shows the values largest in `width` points: in one row, else one a row, else on two lines. */
function typeFor(items, width) {
  const ems = Math.max(...items.map(({ value }) => cellEms(value)));
  const fitting = (room) => room / (ems * DISPLAY_WIDTH);
  const [inOneRow, alone] = [fitting((width + space.md) / items.length - space.md), fitting(width)];
  const display = (fontSize) => ({ fontFamily: fonts.display, fontSize });
  if (items.length === 1) return display(alone >= 18 ? Math.min(36, alone) : Math.min(26, 1.8 * alone));
  if (items.length <= MOST_SIDE_BY_SIDE && alone >= 16)
    return display(Math.min(24, inOneRow >= 16 ? inOneRow : Math.min(20, alone)));
  return {
    fontFamily: fonts.bold,
    fontSize: Math.min(17, width / (ems + (items.length > MOST_SIDE_BY_SIDE ? LABEL_EMS : 0))),
  };
}

/** The numbers of an answer: one in large type, a few under their labels, or many as a list. */
export default function AnswerItems({ items, width }) {
  const { fontScale } = useWindowDimensions();
  const type = typeFor(items, width / fontScale);
  const fontSize = Math.max(12, Math.floor(type.fontSize));
  const isList = items.length > MOST_SIDE_BY_SIDE;
  const minWidth = (LABEL_EMS + Math.max(...items.map(({ value }) => cellEms(value)))) * fontSize * fontScale;

  return (
    <View testID="answer" style={styles.items}>
      {items.map(({ label, value }, index) => (
        <View
          key={index}
          accessible
          style={[
            styles.item,
            isList ? [styles.listed, { minWidth: Math.min(width, minWidth) }] : styles.spread,
          ]}
        >
          {label && (
            <RichText variant="label" color="softInk" style={isList && styles.listedLabel}>
              {label}
            </RichText>
          )}
          <CellText
            cell={value}
            color="accent"
            style={[styles.item, { ...type, fontSize, lineHeight: 1.3 * fontSize }]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  item: { maxWidth: '100%' },
  spread: { flexGrow: 1 },
  listed: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
  listedLabel: { minWidth: 22 },
});
