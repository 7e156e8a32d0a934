import { createContext, use, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { KeypadContext } from './keypad/keypadStore';
import { RevealContext } from './useReveal';

export const AnchorContext = createContext(null);

/** While a field in it is being typed into, all of it stays in sight, also as a message or a preview grows. */
export default function InSight({ children }) {
  const keypad = use(KeypadContext);
  const reveal = use(RevealContext);
  const anchor = useRef(null);

  function follow() {
    if (keypad.getState().active?.anchor === anchor) reveal(anchor);
  }

  return (
    <View ref={anchor} onLayout={follow} style={styles.stack}>
      <AnchorContext value={anchor}>{children}</AnchorContext>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
});
