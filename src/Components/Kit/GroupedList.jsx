import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { columnStyle } from './Column';

const Gap = () => <View style={styles.gap} />;

/** A tab's virtual list of cards in sections, under a `header` that scrolls with it. */
export default function GroupedList({ header, empty, ...props }) {
  const list = useRef(null);
  useScrollToTop(list);

  return (
    <SectionList
      ref={list}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      ItemSeparatorComponent={Gap}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[columnStyle, styles.content]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: space.xs, paddingBottom: space.xl },
  header: { gap: space.md },
  gap: { height: space.sm + 2 },
});
