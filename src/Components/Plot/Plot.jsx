import { View } from 'react-native';
import Drawing from './Drawing';
import { useDrawing } from './useDrawing';

/** A still picture of a scene, as wide as its parent. A `quiet` one is a sketch: no grid, y axis or legend. */
export default function Plot({ scene, quiet = false, height = quiet ? 120 : 280, label }) {
  const { drawing, box, viewProps } = useDrawing(scene, { quiet, label });

  return (
    <View {...viewProps} style={{ height }}>
      {drawing && <Drawing elements={[...drawing.inside, ...drawing.around]} box={box} />}
    </View>
  );
}
