import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStyles } from '@/hooks/useTheme';
import Pressable from './Pressable';
import Text from './Text';

/** A passing message, with at most one `action` (`{ label, onPress }`). */
export default function Snackbar({ text, action }) {
  const styles = useStyles(makeStyles);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <View role="status" style={styles.bar}>
      <Text color="page" numberOfLines={3} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Pressable look="flat" onPress={action.onPress} faceStyle={styles.action}>
          <Text variant="button" color="page">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const makeStyles = ({ colors, radius, space }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 56,
      borderRadius: radius.md,
      backgroundColor: colors.ink,
    },
    text: { flex: 1, marginHorizontal: space.lg, marginVertical: space.sm },
    action: { paddingHorizontal: space.lg },
  });
