import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/theme/tokens';
import Chip from './Chip';

/** One choice among `options` (`{ value, label, icon? }`), in a row that scrolls inside the gutters. */
export default function ChipRow({ label, options, value, onChange, style }) {
  const row = useRef(null);
  const showChosen = ({ nativeEvent: { layout } }) =>
    row.current?.scrollTo({ x: Math.max(0, layout.x - layout.width), animated: false });

  return (
    <ScrollView
      ref={row}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onLayout={(event) => option.value === value && showChosen(event)}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm },
});
