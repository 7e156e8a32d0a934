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
 * The base of every pressable control. Its face translates down by `depth` points while pressed.
 * `style` positions the control and `faceStyle` lays out its children. `horizontalInset` narrows the
 * background on each side without reducing the touch target.
 */
export default function Pressable({
  look = 'card',
  depth = 2,
  horizontalInset = 0,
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
  const pressOffset = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ translateY: pressOffset.get() }] }));
  const background = LOOKS[look];
  const getLayerStyle = (top, fill) => [
    styles.layer,
    { top, bottom: depth - top, left: horizontalInset, right: horizontalInset, borderRadius: radius },
    { borderColor: colors[background.edge], backgroundColor: colors[fill] },
  ];

  // `withSpring` skips the animation when the system's reduced motion setting is on.
  const handlePressIn = (event) => {
    pressOffset.set(withSpring(depth, spring));
    onPressIn?.(event);
  };
  const handlePressOut = (event) => {
    pressOffset.set(withSpring(0, spring));
    onPressOut?.(event);
  };
  const handlePress = (event) => {
    haptics.press();
    onPress?.(event);
  };

  return (
    <NativePressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      needsOffscreenAlphaCompositing={disabled}
      style={[styles.control, { borderRadius: radius }, disabled && styles.disabled, style]}
      {...props}
    >
      {background && <View style={getLayerStyle(depth, background.edge)} />}
      {background && <Animated.View style={[getLayerStyle(0, background.fill), pressStyle]} />}
      <Animated.View
        style={[styles.face, { minHeight: size.target - depth, marginBottom: depth }, faceStyle, pressStyle]}
      >
        {children}
      </Animated.View>
    </NativePressable>
  );
}

const styles = StyleSheet.create({
  control: { justifyContent: 'center' },
  // Absolutely positioned behind the content: in Yoga, a face with flexGrow would expand the control to fill its parent.
  layer: { position: 'absolute', borderWidth: size.border },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: size.border,
    borderColor: 'transparent',
  },
  disabled: { opacity: 0.45 },
});
