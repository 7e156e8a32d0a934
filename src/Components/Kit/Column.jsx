import { StyleSheet, View } from 'react-native';
import { size, space } from '@/theme/tokens';

/** The page's column: gutters on a phone, a maximum width on a tablet. */
export default function Column({ style, ...props }) {
  return <View style={[styles.column, style]} {...props} />;
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: size.content, alignSelf: 'center', paddingHorizontal: space.gutter },
});

/** For the content of a list, which then scrolls from anywhere on a wide screen. */
export const columnStyle = styles.column;
