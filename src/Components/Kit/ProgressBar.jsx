import { StyleSheet, View } from 'react-native';
import { useStyles } from '@/hooks/useTheme';

/** `value` runs from 0 to 1, and `label` is what a screen reader says. */
export default function ProgressBar({ label, value, style }) {
  const styles = useStyles(makeStyles);
  const percent = Math.round(100 * value);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const makeStyles = ({ colors, radius }) =>
  StyleSheet.create({
    track: { height: 10, overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.well },
    done: { height: '100%', minWidth: 10, borderRadius: radius.round, backgroundColor: colors.accent },
  });
