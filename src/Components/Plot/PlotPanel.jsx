import { StyleSheet, View } from 'react-native';
import { useIsCompactLandscape } from '@/hooks/useIsCompactLandscape';
import { useLayout } from '@/hooks/useLayout';
import { size, space } from '@/theme/tokens';

// A shorter plot may omit its axis titles, and then has no empty top row for the buttons to overlap.
const MIN_PLOT_HEIGHT_FOR_OVERLAP = 196;

/** Fills its parent with a plot and a toolbar of `heading` and `buttons`: above it, or beside it in landscape. */
export default function PlotPanel({ heading, buttons, children }) {
  const isCompactLandscape = useIsCompactLandscape();
  const [panelLayout, onPanelLayout] = useLayout();
  const [toolbarLayout, onToolbarLayout] = useLayout();
  const isToolbarWrapped = !isCompactLandscape && toolbarLayout.height > 2 * size.target;
  const canOverlap = panelLayout.height - toolbarLayout.height >= MIN_PLOT_HEIGHT_FOR_OVERLAP;

  return (
    <View onLayout={onPanelLayout} style={[styles.panel, isCompactLandscape && styles.landscapePanel]}>
      <View
        onLayout={onToolbarLayout}
        style={[styles.toolbar, isCompactLandscape && styles.landscapeToolbar]}
      >
        <View style={[styles.heading, isCompactLandscape && styles.landscapeHeading]}>{heading}</View>
        <View style={styles.buttons}>{buttons}</View>
      </View>
      <View style={[styles.plot, isToolbarWrapped && canOverlap && styles.overlappingPlot]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: space.sm },
  landscapePanel: { flexDirection: 'row-reverse' },
  toolbar: { zIndex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
  landscapeToolbar: { width: 196, alignContent: 'space-between', alignItems: 'flex-start' },
  heading: { flexGrow: 1, maxWidth: '100%', justifyContent: 'center' },
  landscapeHeading: { width: '100%' },
  buttons: { flexDirection: 'row', gap: space.xs },
  plot: { flex: 1 },
  // Wrapped buttons share their row with the title of the y axis.
  overlappingPlot: { marginTop: -space.xl - space.xs },
});
