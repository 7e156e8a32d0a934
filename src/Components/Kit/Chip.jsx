import { StyleSheet } from 'react-native';
import { size, space } from '@/theme/tokens';
import Icon from './Icon';
import Pressable from './Pressable';
import Text from './Text';

/** A small button. Given `selected`, true or false, it is a checkbox, or whatever `role` says. */
export default function Chip({ label, icon, trailingIcon, selected, faceStyle, ...props }) {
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
      <Text variant="chip" color={color} style={styles.label}>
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
