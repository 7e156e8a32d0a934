import { useWindowDimensions } from 'react-native';

const COMPACT_BREAKPOINT = 520;

/** True for a phone in landscape orientation, where layouts use rows to save height. False for a tablet. */
export function useIsCompactLandscape() {
  const { width, height } = useWindowDimensions();
  return height < COMPACT_BREAKPOINT && width > COMPACT_BREAKPOINT;
}
