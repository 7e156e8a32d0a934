import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { IconButton } from '@/Components/Kit';
import { homeView } from '@/presentation/plot/homeView';
import { panView, transformBetween, zoomView } from '@/presentation/plot/view';
import Drawing from './Drawing';
import PanButtons from './PanButtons';
import PlotPanel from './PlotPanel';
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

/** A scene that is zoomed and moved, by fingers or by buttons. It takes PlotPanel's props. */
export default function ZoomablePlot({ scene, label, ...panel }) {
  const { t } = useTranslation();
  const home = useMemo(() => homeView(scene), [scene]);
  // The view under the fingers, on the UI thread, and the one that is drawn. Null is the scene's own.
  const live = useSharedValue(null);
  const [moved, setMoved] = useState(null);
  const view = moved ?? home;
  const { drawing, box, viewProps } = useDrawing(scene, { view, label });
  const frame = drawing?.frame;
  const gesture = useViewGesture({ live, home, frame, isMoved: moved !== null, onMove: setMoved });

  const show = (next) => {
    live.set(next);
    setMoved(next);
  };
  const zoomBy = (factor) => () => show(zoomView(view, frame, factor, drawing.focus));

  const buttons = (
    <>
      <IconButton icon="magnify-minus-outline" label={t('plot.zoomOut')} onPress={zoomBy(1 / BUTTON_ZOOM)} />
      <IconButton icon="magnify-plus-outline" label={t('plot.zoomIn')} onPress={zoomBy(BUTTON_ZOOM)} />
      <IconButton
        icon="fit-to-screen-outline"
        label={t('plot.reset')}
        disabled={!moved}
        onPress={() => show(null)}
      />
    </>
  );

  return (
    <PlotPanel buttons={buttons} {...panel}>
      <GestureDetector gesture={gesture} touchAction={moved ? 'none' : 'pan-y'}>
        <View {...viewProps} style={styles.fill}>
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
      {moved && frame && <PanButtons frame={frame} onDrag={(drag) => show(panView(view, frame, drag))} />}
    </PlotPanel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
});
