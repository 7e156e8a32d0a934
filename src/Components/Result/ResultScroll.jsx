import { createContext, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { columnStyle } from '@/Components/Kit';
import { useIsCompactLandscape } from '@/hooks/useIsCompactLandscape';
import { useLayout } from '@/hooks/useLayout';
import { useStyles } from '@/hooks/useTheme';
import { space } from '@/theme/tokens';

// Panes receive the scroll offset rounded to this many points, and render this far beyond the viewport.
const OVERSCAN = 320;
const LAYOUT_DELAY_MS = 60;

const PaneContext = createContext(null);

/**
 * The pane's geometry, in points from its top edge:
 * - `width`, and `maxVisibleHeight` once the summary has scrolled off screen
 * - `visibleHeight` at the current scroll offset
 * - `renderWindow`, the `{ top, bottom }` range to render
 * - `scrollIntoView(top, height)`
 */
export const usePane = () => use(PaneContext);

/** Scrolls the first `height` points of a pane into view when it mounts. */
export function useScrollIntoViewOnMount(height) {
  const { scrollIntoView } = usePane();
  const scrollToPaneTop = useEffectEvent(() => scrollIntoView(0, height));
  useEffect(() => {
    // The sticky header changes with the pane and must be measured first.
    const timer = setTimeout(() => scrollToPaneTop(), LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}

/**
 * The only vertical scroll view on Result, so that no WebView or list competes for a drag.
 * `summary` scrolls off screen; `tabs`, the pane's `controls` and `tableHeader` form the sticky header.
 */
export default function ResultScroll({ summary, tabs, controls, tableHeader, children }) {
  const styles = useStyles(makeStyles);
  const { height: windowHeight } = useWindowDimensions();
  const isCompactLandscape = useIsCompactLandscape();
  const scrollViewRef = useRef(null);
  const offsetRef = useRef(0);
  const [roundedOffset, setRoundedOffset] = useState(0);
  const [viewportLayout, onViewportLayout] = useLayout();
  const [summaryLayout, onSummaryLayout] = useLayout();
  const [headerLayout, onHeaderLayout] = useLayout();
  const maxVisibleHeight = viewportLayout.height - headerLayout.height;
  const paneOffset = roundedOffset - summaryLayout.height;

  function handleScroll({ nativeEvent }) {
    offsetRef.current = nativeEvent.contentOffset.y;
    setRoundedOffset(OVERSCAN * Math.round(offsetRef.current / OVERSCAN));
  }

  function scrollIntoView(top, height) {
    const maxOffset = summaryLayout.height + top;
    const minOffset = Math.min(maxOffset, maxOffset + height + space.sm - maxVisibleHeight);
    if (offsetRef.current >= minOffset && offsetRef.current <= maxOffset) return;
    // Scrolling past the whole summary docks the header, so its buttons do not move on the next tap.
    const y = Math.max(summaryLayout.height, minOffset);
    requestAnimationFrame(() =>
      scrollViewRef.current?.scrollTo({ y, animated: Math.abs(y - offsetRef.current) < windowHeight }),
    );
  }

  const pane = {
    width: summaryLayout.width,
    maxVisibleHeight,
    visibleHeight: maxVisibleHeight + Math.min(0, paneOffset),
    renderWindow: { top: paneOffset - OVERSCAN, bottom: paneOffset + windowHeight + OVERSCAN },
    scrollIntoView,
  };

  return (
    <PaneContext value={pane}>
      <ScrollView
        ref={scrollViewRef}
        testID="result-scroll"
        stickyHeaderIndices={[1]}
        onLayout={onViewportLayout}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        style={styles.scrollView}
        contentContainerStyle={[columnStyle, { minHeight: summaryLayout.height + viewportLayout.height }]}
      >
        <View onLayout={onSummaryLayout} style={styles.summary}>
          {summary}
        </View>
        <View>
          <View onLayout={onHeaderLayout} style={styles.header}>
            <View style={[styles.toolbar, isCompactLandscape && styles.landscapeToolbar]}>
              {tabs && <View style={isCompactLandscape && styles.landscapeTabs}>{tabs}</View>}
              {controls && <View style={isCompactLandscape && styles.landscapeControls}>{controls}</View>}
            </View>
            {tableHeader}
          </View>
        </View>
        <View style={styles.pane}>{children}</View>
      </ScrollView>
    </PaneContext>
  );
}

const makeStyles = ({ colors }) =>
  StyleSheet.create({
    // Scroll anchoring in a browser would change the offset when the pane is replaced.
    scrollView: { overflowAnchor: 'none' },
    summary: { gap: space.md, paddingTop: space.xs, paddingBottom: space.sm },
    header: { backgroundColor: colors.page },
    toolbar: { columnGap: space.lg, rowGap: space.sm, paddingTop: 2, paddingBottom: space.sm },
    landscapeToolbar: { flexDirection: 'row', alignItems: 'center' },
    landscapeTabs: { width: '46%' },
    landscapeControls: { flex: 1 },
    pane: { paddingBottom: space.lg },
  });
