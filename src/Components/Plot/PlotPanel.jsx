import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { size, space } from '@/theme/tokens';

/** A picture that fills its parent under a `heading` and `buttons`, or beside them when `sideways`. */
export default function PlotPanel({ heading, buttons, sideways, children }) {
  const [tools, onToolsLayout] = useLayout();
  const isWrapped = !sideways && tools.height > 2 * size.target;

  return (
    <View style={[styles.panel, sideways && styles.sideways]}>
      <View onLayout={onToolsLayout} style={[styles.tools, sideways && styles.aside]}>
        <View style={styles.heading}>{heading}</View>
        <View style={styles.buttons}>{buttons}</View>
      </View>
      <View style={[styles.picture, isWrapped && styles.tucked]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: space.sm },
  sideways: { flexDirection: 'row-reverse' },
  tools: { zIndex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
  aside: { width: '34%', alignContent: 'space-between', alignItems: 'flex-start' },
  heading: { flexGrow: 1, maxWidth: '100%', justifyContent: 'center' },
  buttons: { flexDirection: 'row', gap: space.xs },
  picture: { flex: 1 },
  // Buttons on a row of their own share it with the title of the y axis.
  tucked: { marginTop: -space.xl - space.xs },
});
