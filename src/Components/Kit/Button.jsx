import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { size, space } from '@/theme/tokens';
import Icon from './Icon';
import Pressable from './Pressable';
import Text from './Text';

const VARIANTS = {
  primary: { look: 'accent', color: 'onAccent' },
  secondary: { look: 'card', color: 'ink' },
  danger: { look: 'danger', color: 'red' },
  done: { look: 'card', color: 'green' },
};

/** With `grow` it fills the remaining width of a row, such as a footer. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  grow = false,
  busy = false,
  disabled,
  maxFontSizeMultiplier,
  style,
  faceStyle,
  ...props
}) {
  const { colors } = useTheme();
  const { look, color } = VARIANTS[variant];

  return (
    <Pressable
      look={look}
      depth={4}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[grow && styles.grow, style]}
      faceStyle={[styles.face, faceStyle]}
      {...props}
    >
      {busy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!busy && icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="button" color={color} maxFontSizeMultiplier={maxFontSizeMultiplier} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1, flexShrink: 1 },
  face: { minHeight: size.field, gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.xs },
  label: { flexShrink: 1, textAlign: 'center' },
});
