import { StyleSheet, View } from 'react-native';
import { useStyles } from '@/hooks/useTheme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

/** `action` holds the props of the one Button that leads on. */
export default function EmptyState({ icon, title, text, action }) {
  const styles = useStyles(makeStyles);

  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={48} color="accent" />
      </View>
      <Text role="heading" aria-level={2} variant="title" style={styles.words}>
        {title}
      </Text>
      {Boolean(text) && (
        <Text color="softInk" style={styles.words}>
          {text}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const makeStyles = ({ colors, radius, space }) =>
  StyleSheet.create({
    state: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      paddingVertical: space.xl,
    },
    disc: {
      width: 100,
      height: 100,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: space.sm,
      borderRadius: radius.round,
      backgroundColor: colors.well,
    },
    words: { width: '100%', maxWidth: 320, textAlign: 'center' },
    action: { minWidth: 200, maxWidth: '100%', marginTop: space.md },
  });
