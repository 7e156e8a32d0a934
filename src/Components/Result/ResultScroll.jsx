import { createContext, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { columnStyle } from '@/Components/Kit';
import { useLayout } from '@/hooks/useLayout';
import { useStyles } from '@/hooks/useTheme';
import { space } from '@/theme/tokens';

// Panes learn of the scrolling in strides of this many points, and draw one stride beyond what shows.
const STRIDE = 320;
const SETTLING_MS = 60;
const LEAST_HEIGHT_FOR_PINNED_TABS = 660;

const Pane = createContext(null);

/**
 * What a pane knows of the page, in points from its own top: its `width`, the `room` that it has once the
 * summary has scrolled away, its `roomNow`, the span that is in `sight`, and `reveal(top, height)`.
 */
export const usePane = () => use(Pane);

/** Brings the first `height` points of a pane into view when it opens. */
export function useRevealOnOpening(height) {
  const { reveal } = usePane();
  const revealStart = useEffectEvent(() => reveal(0, height));
  useEffect(() => {
    // The bar changes with the pane, and is measured first.
    const timer = setTimeout(() => revealStart(), SETTLING_MS);
    return () => clearTimeout(timer);
  }, []);
}

/**
 * The only thing on Result that scrolls up and down, so that no WebView or list competes for a drag.
 * The summary scrolls away; the `bar` stays, and on a tall screen so do the `tabs`.
 */
export default function ResultScroll({ summary, tabs, bar, children }) {
  const styles = useStyles(makeStyles);
  const { height, fontScale } = useWindowDimensions();
  const scroller = useRef(null);
  const offset = useRef(0);
  const [strides, setStrides] = useState(0);
  const [viewport, onViewportLayout] = useLayout();
  const [top, onTopLayout] = useLayout();
  const [head, onHeadLayout] = useLayout();
  const [pinned, onPinnedLayout] = useLayout();
  const pinsTabs = height / fontScale >= LEAST_HEIGHT_FOR_PINNED_TABS;
  const room = viewport.height - pinned.height;
  const pastSummary = head.height + space.sm;
  const depth = strides * STRIDE - top.height;

  function follow({ nativeEvent }) {
    offset.current = nativeEvent.contentOffset.y;
    setStrides(Math.round(offset.current / STRIDE));
  }

  // Having to scroll at all, it rests with the tabs or the bar at the top, which then stay under the thumb.
  function reveal(start, extent) {
    const highest = top.height + start;
    const lowest = Math.min(highest, highest + extent + space.sm - room);
    if (offset.current >= lowest && offset.current <= highest) return;
    const y = lowest <= pastSummary ? pastSummary : Math.max(top.height, lowest);
    requestAnimationFrame(() =>
      scroller.current?.scrollTo({ y, animated: Math.abs(y - offset.current) < height }),
    );
  }

  const sight = { top: depth - STRIDE, bottom: depth + height + STRIDE };
  const pane = { width: top.width, room, roomNow: room + Math.min(0, depth), sight, reveal };

  return (
    <Pane value={pane}>
      <ScrollView
        ref={scroller}
        testID="result-scroll"
        stickyHeaderIndices={[1]}
        onLayout={onViewportLayout}
        onScroll={follow}
        scrollEventThrottle={16}
        style={styles.scroller}
        contentContainerStyle={[columnStyle, { minHeight: pastSummary + viewport.height }]}
      >
        <View onLayout={onTopLayout} style={styles.top}>
          <View onLayout={onHeadLayout} style={styles.summary}>
            {summary}
          </View>
          {!pinsTabs && tabs}
        </View>
        <View>
          <View onLayout={onPinnedLayout} style={styles.pinned}>
            {pinsTabs && tabs}
            <View>{bar}</View>
          </View>
        </View>
        <View style={styles.pane}>{children}</View>
      </ScrollView>
    </Pane>
  );
}

const makeStyles = ({ colors }) =>
  StyleSheet.create({
    // A browser would shift the page to keep an old pane's content in place.
    scroller: { overflowAnchor: 'none' },
    top: { gap: space.md, paddingVertical: space.xs },
    summary: { gap: space.md },
    pinned: { gap: space.sm + 2, paddingTop: space.sm, backgroundColor: colors.page },
    pane: { paddingBottom: space.lg },
  });
