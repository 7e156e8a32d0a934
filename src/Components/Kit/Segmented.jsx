import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useStyles } from '@/hooks/useTheme';
import { radius, space } from '@/theme/tokens';
import Pressable from './Pressable';
import Text from './Text';

/**
 * One choice among a few `options` (`{ value, label }`); with `tabs`, the views of one screen.
 * `label` names the group for a screen reader.
 */
export default function Segmented({ label, options, value, onChange, tabs = false }) {
  const styles = useStyles(makeStyles);
  // Segments are equally wide. With larger text each follows its label, onto further rows if need be.
  const flexBasis = useWindowDimensions().fontScale > 1 ? 'auto' : 0;

  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        const state = tabs
          ? { role: 'tab', 'aria-selected': chosen }
          : { role: 'radio', 'aria-checked': chosen };
        return (
          <Pressable
            key={option.value}
            look={chosen ? 'card' : 'flat'}
            radius={radius.sm + 1}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { flexBasis }]}
            faceStyle={styles.face}
            {...state}
          >
            <Text variant="chip" color={chosen ? 'accent' : 'softInk'} style={styles.label}>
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
