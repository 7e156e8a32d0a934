import { StyleSheet } from 'react-native';
import { radius, size } from '@/theme/tokens';
import Icon from './Icon';
import Pressable from './Pressable';

/** `label` is what a screen reader says. */
export default function IconButton({ icon, label, color, style, ...props }) {
  return (
    <Pressable aria-label={label} radius={radius.sm + 2} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: size.target, height: size.target },
});
