import { use, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/Components/Kit';
import { useIsCompactLandscape } from '@/hooks/useIsCompactLandscape';
import { size } from '@/theme/tokens';
import KeypadPanel from './keypad/KeypadPanel';
import { KeypadContext, useIsTyping, useKeypad } from './keypad/keypadStore';
import { RevealContext, useReveal } from './useReveal';

const SIDE_KEYPAD_WIDTH = 324;

/**
 * A Screen of fields inside a KeypadProvider. The focused field and the `submit` button stay visible with
 * the keypad or the keyboard open. `order` lists the fields' names in focus order.
 */
export default function FormScreen({
  title,
  order,
  submit,
  footer = submit,
  floating,
  children,
  ...screenProps
}) {
  const keypad = use(KeypadContext);
  const isTyping = useIsTyping();
  const usesSystemKeyboard = useKeypad((state) => state.usesSystemKeyboard);
  const { reveal, scrollProps } = useReveal();
  const insets = useSafeAreaInsets();
  const isCompactLandscape = useIsCompactLandscape();
  const hasSideKeypad = isTyping && isCompactLandscape;
  const hasBottomKeypad = isTyping && !isCompactLandscape;

  useEffect(() => keypad.setState({ order }), [keypad, order]);
  useEffect(
    () => keypad.subscribe(({ active }, previous) => active !== previous.active && reveal(active?.anchor)),
    [keypad, reveal],
  );

  function handleLayout(event) {
    scrollProps.onLayout(event);
    reveal(keypad.getState().active?.anchor);
  }

  // The keypad applies the inset of the edge that it occupies.
  const screenInsets = {
    ...insets,
    right: hasSideKeypad ? 0 : insets.right,
    bottom: hasBottomKeypad ? 0 : insets.bottom,
  };
  const bottomKeypadInsets = { paddingBottom: usesSystemKeyboard ? 0 : insets.bottom };
  const sideKeypadInsets = {
    width: SIDE_KEYPAD_WIDTH + insets.right,
    paddingTop: insets.top,
    paddingRight: insets.right,
  };

  return (
    <View style={styles.row}>
      <SafeAreaInsetsContext value={screenInsets}>
        <Screen
          {...screenProps}
          title={hasSideKeypad ? null : title}
          scrollProps={{ ...scrollProps, onLayout: handleLayout }}
          floating={!isTyping && floating}
          footer={!isTyping && footer}
          dock={
            hasBottomKeypad && (
              <KeypadPanel style={[styles.bottomKeypad, bottomKeypadInsets]}>{submit}</KeypadPanel>
            )
          }
        >
          <RevealContext value={reveal}>{children}</RevealContext>
        </Screen>
      </SafeAreaInsetsContext>
      {hasSideKeypad && <KeypadPanel style={[styles.sideKeypad, sideKeypadInsets]}>{submit}</KeypadPanel>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  bottomKeypad: { borderTopWidth: size.border },
  // Top-aligned, because the system keyboard covers the lower half of this panel.
  sideKeypad: { borderLeftWidth: size.border },
});
