import { StyleSheet, View } from 'react-native';
import { useIsCompactLandscape } from '@/hooks/useIsCompactLandscape';
import { useStyles } from '@/hooks/useTheme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

/** `action` holds the props of an optional Button. */
export default function EmptyState({ icon, title, text, action }) {
  const styles = useStyles(makeStyles);
  const isCompactLandscape = useIsCompactLandscape();

  return (
    <View style={[styles.container, isCompactLandscape && styles.landscapeContainer]}>
      <View style={styles.disc}>
        <Icon name={icon} size={48} color="accent" />
      </View>
      <View style={styles.content}>
        <Text role="heading" aria-level={2} variant="title" style={styles.text}>
          {title}
        </Text>
        {Boolean(text) && (
          <Text color="softInk" style={styles.text}>
            {text}
          </Text>
        )}
        {action && <Button style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const makeStyles = ({ colors, radius, space }) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.lg,
      paddingVertical: space.xl,
    },
    landscapeContainer: { flexDirection: 'row', paddingVertical: space.md },
    disc: {
      width: 100,
      height: 100,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      backgroundColor: colors.well,
    },
    content: { width: 320, maxWidth: '100%', gap: space.sm },
    text: { textAlign: 'center' },
    action: { alignSelf: 'center', minWidth: 200, maxWidth: '100%', marginTop: space.md },
  });
