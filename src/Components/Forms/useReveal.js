import { createContext, useMemo, useRef } from 'react';
import { space } from '@/theme/tokens';

export const RevealContext = createContext(null);

/**
 * Gives props for a ScrollView, and `reveal(viewRef, edge)`, which scrolls it just enough to show that view.
 * Of a view that is too tall, the 'top' or the 'bottom' shows.
 */
export function useReveal() {
  const scroller = useRef(null);
  const viewport = useRef({ top: 0, height: 0 });

  return useMemo(() => {
    const reveal = (view, edge = 'top') =>
      view?.current?.measureLayout(scroller.current.getInnerViewRef(), (left, top, width, height) => {
        const showsTop = top - space.xs;
        const showsBottom = top + height + space.sm - viewport.current.height;
        const nearest = Math.min(Math.max(viewport.current.top, showsBottom), showsTop);
        scroller.current?.scrollTo({ y: Math.max(nearest, edge === 'bottom' ? showsBottom : 0, 0) });
      });
    const scrollProps = {
      ref: scroller,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      },
    };
    return { reveal, scrollProps };
  }, []);
}
