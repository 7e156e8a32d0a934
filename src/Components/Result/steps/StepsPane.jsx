import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { space } from '@/theme/tokens';
import { usePane } from '../ResultScroll';
import StepList from './StepList';
import StepPager from './StepPager';

/** While `hidden` it stays mounted, so that its WebView does not reload. */
export default function StepsPane({ worksheet, selection, hidden }) {
  const { renderWindow, scrollIntoView } = usePane();
  const [listLayout, onListLayout] = useLayout();
  const [cardLayout, setCardLayout] = useState({ turn: 0 });
  const selectionCount = cardLayout.turn;

  const scrollToSelectedCard = useEffectEvent(() =>
    scrollIntoView(listLayout.y + cardLayout.top, cardLayout.height),
  );
  useEffect(() => {
    if (!hidden && selectionCount > 0) scrollToSelectedCard();
  }, [hidden, selectionCount]);

  const pager = <StepPager count={worksheet.steps.count} selection={selection} />;

  return (
    <View collapsable={false} aria-hidden={hidden} inert={hidden} style={hidden && styles.hidden}>
      <View style={[styles.pane, hidden && styles.hiddenContent]}>
        {pager}
        <StepList
          withProblem
          worksheet={worksheet}
          selection={selection}
          reach={hidden ? 0 : renderWindow.bottom}
          onPlaced={setCardLayout}
          onLayout={onListLayout}
        />
        {pager}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { gap: space.md },
  hidden: { height: 0, overflow: 'hidden' },
  // Yoga would shrink the pagers to their parent's height of 0, which changes `listLayout.y`.
  hiddenContent: { position: 'absolute', width: '100%' },
});
