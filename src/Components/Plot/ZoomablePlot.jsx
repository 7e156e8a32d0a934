import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { IconButton } from '@/Components/Kit';
import { useLayout } from '@/hooks/useLayout';
import { homeView } from '@/presentation/plot/homeView';
import { centreOf } from '@/presentation/plot/polylines';
import { transformBetween, zoomView } from '@/presentation/plot/view';
import { space } from '@/theme/tokens';
import Drawing from './Drawing';
import { useDrawing } from './useDrawing';
import { useViewGesture } from './useViewGesture';

const BUTTON_ZOOM = 2;
// Room for the half of a point's symbol that lies outside the frame.
const BLEED = 6;

/** Stretches the last drawing to follow the fingers until the next one is ready. */
function Following({ live, home, drawn, frame, elements }) {
  const style = useAnimatedStyle(() => ({ transform: transformBetween(drawn, live.get() ?? home, frame) }));
  const box = {
    left: frame.left - BLEED,
    top: frame.top - BLEED,
    width: frame.width + 2 * BLEED,
    height: frame.height + 2 * BLEED,
  };

  return (
    <View style={[styles.frame, box]}>
      <Animated.View style={[styles.fill, style]}>
        <Drawing elements={elements} box={box} />
      </Animated.View>
    </View>
  );
}

/** A scene that fills its parent and is pinched, dragged or zoomed by buttons, with `children` beside those. */
export default function ZoomablePlot({ scene, label, children }) {
  const { t } = useTranslation();
  const home = useMemo(() => homeView(scene), [scene]);
  // The view under the fingers, on the UI thread, and the one that is drawn. Null is the scene's own.
  const live = useSharedValue(null);
  const [moved, setMoved] = useState(null);
  const view = moved ?? home;
  const { drawing, box, viewProps } = useDrawing(scene, { view, label });
  const frame = drawing?.frame;
  const gesture = useViewGesture({ live, home, frame, isMoved: moved !== null, onMove: setMoved });

  const [buttons, onButtonsLayout] = useLayout();

  const show = (next) => {
    live.set(next);
    setMoved(next);
  };
  const zoomBy = (factor) => () => show(zoomView(view, frame, factor, centreOf(frame)));

  return (
    <View style={styles.plot}>
      <View style={styles.tools}>
        <View style={styles.beside}>{children}</View>
        <View onLayout={onButtonsLayout} style={styles.buttons}>
          <IconButton
            icon="magnify-minus-outline"
            label={t('plot.zoomOut')}
            onPress={zoomBy(1 / BUTTON_ZOOM)}
          />
          <IconButton icon="magnify-plus-outline" label={t('plot.zoomIn')} onPress={zoomBy(BUTTON_ZOOM)} />
          <IconButton
            icon="fit-to-screen-outline"
            label={t('plot.reset')}
            disabled={!moved}
            onPress={() => show(null)}
          />
        </View>
      </View>
      <GestureDetector gesture={gesture} touchAction={moved ? 'none' : 'pan-y'}>
        <View {...viewProps} style={[styles.fill, buttons.y > 0 && styles.tucked]}>
          {drawing && (
            <>
              {/* The key makes a new drawing and its transform arrive together, without a flicker. */}
              <Following
                key={`${view.x} ${view.y}`}
                live={live}
                home={home}
                drawn={view}
                frame={frame}
                elements={drawing.inside}
              />
              <Drawing elements={drawing.around} box={box} />
            </>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, gap: space.sm },
  fill: { flex: 1 },
  // Buttons on a row of their own share it with the title of the y axis.
  tucked: { marginTop: -space.xl - space.xs },
  frame: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
  tools: { zIndex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
  beside: { flexGrow: 1, maxWidth: '100%', justifyContent: 'center' },
  buttons: { flexDirection: 'row', gap: space.xs + 2 },
});
