import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RichText } from '@/Components/Math';
import { useStyles } from '@/hooks/useTheme';
import { FONT_SIZE, useColumns } from './useTable';

/** The headings, which follow the body sideways over a bar that shows how much of it is in view. */
export default function TableHead({ table }) {
  const styles = useStyles(makeStyles);
  const { em, rowHeight, fixed, fixedWidth, moving, movingWidth, shownWidth } = useColumns(table);
  const { scrollX } = table;
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  const share = shownWidth / movingWidth;
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() * share }] }));

  const heading = ({ ems, left }) => (
    <View key={ems.index} style={[styles.cell, { left, width: ems.headingWidth * em }]}>
      <RichText variant="strong" style={styles.heading}>
        {ems.heading}
      </RichText>
    </View>
  );

  return (
    <View aria-hidden testID="table-head" style={[styles.head, { height: rowHeight + 4 }]}>
      <View style={[styles.fixed, { width: fixedWidth }]}>{fixed.map(heading)}</View>
      <View style={styles.moving}>
        <Animated.View style={[styles.headings, { width: movingWidth }, following]}>
          {moving.map(heading)}
        </Animated.View>
        {share < 1 && <Animated.View style={[styles.thumb, { width: shownWidth * share }, sliding]} />}
      </View>
    </View>
  );
}

const makeStyles = ({ colors, radius, size }) =>
  StyleSheet.create({
    head: {
      flexDirection: 'row',
      overflow: 'hidden',
      borderWidth: size.border,
      borderColor: colors.line,
      borderTopLeftRadius: radius.lg,
      borderTopRightRadius: radius.lg,
      backgroundColor: colors.well,
    },
    fixed: { borderRightWidth: 1, borderColor: colors.line },
    moving: { flex: 1, overflow: 'hidden' },
    headings: { flex: 1 },
    thumb: {
      position: 'absolute',
      bottom: 0,
      height: 3,
      borderRadius: 2,
      backgroundColor: colors.fieldBorder,
    },
    cell: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
    heading: { fontSize: FONT_SIZE - 1, textAlign: 'center' },
  });
