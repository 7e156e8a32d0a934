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
      style={[{ borderRadius: radius }, disabled && styles.disabled, style]}
      {...props}
    >
      {raised && (
        <View
          style={[styles.edge, { top: depth, borderRadius: radius, backgroundColor: colors[raised.edge] }]}
        />
      )}
      <Animated.View
        style={[
          styles.face,
          { borderRadius: radius, minHeight: size.target - depth, marginBottom: depth },
          raised && { backgroundColor: colors[raised.fill], borderColor: colors[raised.edge] },
          faceStyle,
          sinking,
        ]}
      >
        {children}
      </Animated.View>
    </NativePressable>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: size.border,
    borderColor: 'transparent',
  },
  disabled: { opacity: 0.45 },
});
