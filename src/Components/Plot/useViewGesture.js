import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { panView, zoomView } from '@/presentation/plot/view';

// Less than a scroll view waits for, so that a drag meant for the plot reaches it first.
const SLOP = 6;

/** Pinch and drag, which change the shared value `live` on the UI thread and report each view to `onMove`. */
export function useViewGesture({ live, home, frame, isMoved, onMove }) {
  const move = (view) => {
    'worklet';
    live.set(view);
    scheduleOnRN(onMove, view);
  };

  const pinch = Gesture.Pinch()
    .withTestId('plot-pinch')
    .enabled(Boolean(frame))
    .onChange(({ scaleChange, focalX, focalY }) => {
      move(zoomView(live.get() ?? home, frame, scaleChange, [focalX, focalY]));
    });
  const drag = Gesture.Pan()
    .withTestId('plot-drag')
    .enabled(Boolean(frame))
    .averageTouches(true)
    .activeOffsetX([-SLOP, SLOP])
    .onChange(({ changeX, changeY }) => {
      move(panView(live.get() ?? home, frame, [changeX, changeY]));
    });
  // Until the picture has been moved, an upright drag belongs to the page.
  if (isMoved) drag.activeOffsetY([-SLOP, SLOP]);

  return Gesture.Simultaneous(pinch, drag);
}
