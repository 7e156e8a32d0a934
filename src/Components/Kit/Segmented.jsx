import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useStyles } from '@/hooks/useTheme';
import { maxToolbarFontScale, radius, space } from '@/theme/tokens';
import Pressable from './Pressable';
import Text from './Text';

/**
 * A radio group of `options` (`{ value, label }`), or a tab list if `tabs` is true.
 * `label` names the group for a screen reader.
 */
export default function Segmented({ label, options, value, onChange, tabs = false }) {
  const styles = useStyles(makeStyles);
  // Segments have equal widths. Above a font scale of 1 each is sized by its label, and the row may wrap.
  const flexBasis = useWindowDimensions().fontScale > 1 ? 'auto' : 0;

  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const accessibilityProps = tabs
          ? { role: 'tab', 'aria-selected': isSelected }
          : { role: 'radio', 'aria-checked': isSelected };
        return (
          <Pressable
            key={option.value}
            look={isSelected ? 'card' : 'flat'}
            radius={radius.sm + 1}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { flexBasis }]}
            faceStyle={styles.face}
            {...accessibilityProps}
          >
            <Text
              variant="chip"
              color={isSelected ? 'accent' : 'softInk'}
              maxFontSizeMultiplier={tabs ? maxToolbarFontScale : undefined}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const makeStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 3,
      borderRadius: radius.md,
      backgroundColor: colors.well,
    },
    segment: { flexGrow: 1, flexShrink: 1 },
    face: { paddingHorizontal: space.xs },
    label: { flexShrink: 1, textAlign: 'center' },
  });
