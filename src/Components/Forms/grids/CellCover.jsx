import { Pressable, StyleSheet } from 'react-native';
import { useKeypad } from '../keypad/keypadStore';

/**
 * On Android a centred input keeps every drag that starts on it, and a grid of them could not be scrolled.
 * This takes the touches until the cell is being typed into.
 */
export default function CellCover({ name }) {
  const isActive = useKeypad((state) => state.active?.name === name);
  const { focus } = useKeypad((state) => state.actions);
  if (isActive) return null;

  return (
    <Pressable
      testID={`cover ${name}`}
      accessible={false}
      focusable={false}
      onPress={() => focus(name)}
      style={StyleSheet.absoluteFill}
    />
  );
}
