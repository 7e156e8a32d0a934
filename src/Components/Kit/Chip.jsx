import { StyleSheet } from 'react-native';
import { size, space } from '@/theme/tokens';
import Icon from './Icon';
import Pressable from './Pressable';
import Text from './Text';

/** A small button. If `selected` is defined, its default `role` is checkbox. */
export default function Chip({
  label,
  icon,
  trailingIcon,
  selected,
  maxFontSizeMultiplier,
  faceStyle,
  ...props
}) {
  const color = selected ? 'onAccent' : 'ink';

  return (
    <Pressable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      look={selected ? 'accent' : 'card'}
      faceStyle={[styles.face, faceStyle]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="chip" color={color} maxFontSizeMultiplier={maxFontSizeMultiplier} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  face: {
    minWidth: size.field,
    gap: 6,
    paddingHorizontal: space.md - size.border,
    paddingVertical: space.xs,
  },
  label: { flexShrink: 1 },
});
