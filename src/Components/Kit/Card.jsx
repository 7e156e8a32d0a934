import { StyleSheet, View } from 'react-native';
import { useStyles } from '@/hooks/useTheme';

/** A bordered sheet of content, or with `well` the tinted hollow inside one. */
export default function Card({ well = false, style, ...props }) {
  const styles = useStyles(makeStyles);
  return <View style={[well ? styles.well : styles.card, style]} {...props} />;
}

const makeStyles = ({ colors, radius, size, space }) =>
  StyleSheet.create({
    card: {
      gap: space.md,
      padding: space.lg - size.border,
      borderWidth: size.border,
      borderColor: colors.line,
      borderRadius: radius.lg,
      backgroundColor: colors.card,
    },
    well: { gap: space.sm, padding: space.md, borderRadius: radius.md, backgroundColor: colors.well },
  });
