import { useEffect, useId, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';
import { size, space } from '@/theme/tokens';
import Chip from './Chip';

const FADE = space.lg;

function FadingEdge({ color, side }) {
  const id = useId();

  return (
    <View aria-hidden style={[styles.edge, styles[side]]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id}>
            <Stop offset={0} stopColor={color} stopOpacity={0} />
            <Stop offset={1} stopColor={color} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

/**
 * One choice among `options` (`{ value, label }`), in a row that scrolls inside the gutters and
 * fades into `ground`, the palette colour behind it.
 */
export default function ChipRow({ label, options, value, onChange, ground = 'page' }) {
  const { colors } = useTheme();
  const reducedMotion = useReducedMotion();
  const row = useRef(null);
  const [offsets, setOffsets] = useState({});
  const [isScrolled, setScrolled] = useState(false);
  const offset = offsets[value];

  useEffect(() => {
    if (offset !== undefined)
      row.current.scrollTo({ x: Math.max(0, offset - size.target), animated: !reducedMotion });
  }, [offset, reducedMotion]);

  const place = (option, { x }) => setOffsets((placed) => ({ ...placed, [option.value]: x }));

  return (
    <View>
      <ScrollView
        ref={row}
        horizontal
        role="radiogroup"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.x > 0)}
        contentContainerStyle={styles.chips}
      >
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onLayout={({ nativeEvent }) => place(option, nativeEvent.layout)}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
      {isScrolled && <FadingEdge side="left" color={colors[ground]} />}
      <FadingEdge side="right" color={colors[ground]} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.sm, paddingRight: FADE },
  edge: { position: 'absolute', top: 0, bottom: 0, width: FADE, pointerEvents: 'none' },
  left: { left: 0, transform: [{ scaleX: -1 }] },
  right: { right: 0 },
});
