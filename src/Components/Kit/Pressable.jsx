import { Pressable as NativePressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useTheme } from '@/hooks/useTheme';
import { haptics } from '@/services/haptics';
import { radius as radii, size, spring } from '@/theme/tokens';

const LOOKS = {
  card: { fill: 'card', edge: 'line' },
  page: { fill: 'page', edge: 'line' },
  accent: { fill: 'accent', edge: 'accentEdge' },
  danger: { fill: 'redTint', edge: 'red' },
  flat: null,
};

/**
 * The one control that is pressed: a face that sinks onto its edge, `depth` points below.
 * `style` places the control, and `faceStyle` lays out what is on it.
 */
export default function Pressable({
  look = 'card',
  depth = 2,
  radius = radii.md,
  disabled = false,
  onPress,
  onPressIn,
  onPressOut,
  style,
  faceStyle,
  children,
  ...props
}) {
  const { colors } = useTheme();
  const sunk = useSharedValue(0);
  const sinking = useAnimatedStyle(() => ({ transform: [{ translateY: sunk.get() }] }));
  const raised = LOOKS[look];
  const layer = (top, fill) => [
    styles.layer,
    { top, bottom: depth - top, borderRadius: radius },
    { borderColor: colors[raised.edge], backgroundColor: colors[fill] },
  ];

  // withSpring jumps straight to its end when the system asks for reduced motion.
  const sinkTo = (points, then) => (event) => {
    sunk.set(withSpring(points, spring));
    then?.(event);
  };
  const press = (event) => {
    haptics.press();
    onPress?.(event);
  };

  return (
    <NativePressable
      role="button"
      disabled={disabled}
      onPress={press}
      onPressIn={sinkTo(depth, onPressIn)}
      onPressOut={sinkTo(0, onPressOut)}
      needsOffscreenAlphaCompositing={disabled}
      style={[styles.control, { borderRadius: radius }, disabled && styles.disabled, style]}
      {...props}
    >
      {raised && <View style={layer(depth, raised.edge)} />}
      {raised && <Animated.View style={[layer(0, raised.fill), sinking]} />}
      <Animated.View
        style={[styles.face, { minHeight: size.target - depth, marginBottom: depth }, faceStyle, sinking]}
      >
        {children}
      </Animated.View>
    </NativePressable>
  );
}

const styles = StyleSheet.create({
  control: { justifyContent: 'center' },
  // Painted behind the content: on a phone, a face with flexGrow would swell the control to all the room there is.
  layer: { position: 'absolute', left: 0, right: 0, borderWidth: size.border },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: size.border,
    borderColor: 'transparent',
  },
  disabled: { opacity: 0.45 },
});
