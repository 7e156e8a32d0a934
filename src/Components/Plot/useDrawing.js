import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { describeScene } from '@/presentation/plot/describeScene';
import { drawScene } from '@/presentation/plot/drawScene';

const FONT_SIZE = 12;
// Larger labels would leave no room for the picture; its spoken form and the table hold the same numbers.
const LARGEST_FONT_SCALE = 1.4;

/** Draws a scene as large as the view that gets `viewProps`. There is no drawing until that is measured. */
export function useDrawing(scene, { view, quiet, label }) {
  const { colors } = useTheme();
  const wording = useWording();
  const { decimalSep } = wording;
  const fontSize = FONT_SIZE * Math.min(useWindowDimensions().fontScale, LARGEST_FONT_SCALE);
  const [{ width, height }, onLayout] = useLayout();

  const drawing = useMemo(
    () => (width > 0 ? drawScene(scene, { width, height, view, quiet, colors, decimalSep, fontSize }) : null),
    [scene, width, height, view, quiet, colors, decimalSep, fontSize],
  );
  const spoken = useMemo(() => describeScene(scene, wording), [scene, wording]);

  return {
    drawing,
    box: { width, height },
    viewProps: {
      accessible: true,
      role: 'img',
      'aria-label': label ? `${label}. ${spoken}` : spoken,
      onLayout,
    },
  };
}
