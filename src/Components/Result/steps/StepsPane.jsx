import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { space } from '@/theme/tokens';
import { usePane } from '../ResultScroll';
import StepList from './StepList';
import StepPager from './StepPager';

/** While `hidden` it stays mounted, so that its page is not loaded again. */
export default function StepsPane({ worksheet, selection, hidden }) {
  const { renderWindow, scrollIntoView } = usePane();
  const [list, onListLayout] = useLayout();
  const [place, setPlace] = useState({ turn: 0 });

  const revealSelected = useEffectEvent(() => scrollIntoView(list.y + place.top, place.height));
  useEffect(() => {
    if (!hidden && place.turn > 0) revealSelected();
  }, [hidden, place.turn]);

  const pager = <StepPager count={worksheet.steps.count} selection={selection} />;

  return (
    <View collapsable={false} aria-hidden={hidden} inert={hidden} style={hidden && styles.hidden}>
      <View style={[styles.pane, hidden && styles.unsqueezed]}>
        {pager}
        <StepList
          withProblem
          worksheet={worksheet}
          selection={selection}
          reach={hidden ? 0 : renderWindow.bottom}
          onPlaced={setPlace}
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
  // A phone would fit the pagers into the height of 0, and the list's place would be wrong on coming back.
  unsqueezed: { position: 'absolute', width: '100%' },
});
