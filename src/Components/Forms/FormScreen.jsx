import { use, useEffect } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/Components/Kit';
import { size } from '@/theme/tokens';
import KeypadPanel from './keypad/KeypadPanel';
import { KeypadContext, useIsTyping, useKeypad } from './keypad/keypadStore';
import { RevealContext, useReveal } from './useReveal';

// Below this height the keypad would leave no room above itself, so it stands beside the form.
const SHORT_WINDOW = 520;
const SIDE_WIDTH = 324;

/**
 * A Screen of fields inside a KeypadProvider. The focused field and the `submit` button stay in sight with
 * the keypad or the keyboard open. `order` lists the fields' names as Next walks them.
 */
export default function FormScreen({ title, order, submit, footer = submit, floating, children, ...screen }) {
  const keypad = use(KeypadContext);
  const isTyping = useIsTyping();
  const usesSystemKeyboard = useKeypad((state) => state.usesSystemKeyboard);
  const { reveal, scrollProps } = useReveal();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isBeside = isTyping && height < SHORT_WINDOW && width > SHORT_WINDOW;

  useEffect(() => keypad.setState({ order }), [keypad, order]);
  useEffect(
    () => keypad.subscribe(({ active }, before) => active !== before.active && reveal(active?.anchor)),
    [keypad, reveal],
  );

  function onLayout(event) {
    scrollProps.onLayout(event);
    reveal(keypad.getState().active?.anchor);
  }
  const below = { paddingBottom: usesSystemKeyboard ? 0 : insets.bottom };
  const beside = { width: SIDE_WIDTH + insets.right, paddingTop: insets.top, paddingRight: insets.right };

  return (
    <View style={styles.row}>
      <SafeAreaInsetsContext value={isTyping ? { ...insets, [isBeside ? 'right' : 'bottom']: 0 } : insets}>
        <Screen
          {...screen}
          title={isBeside ? null : title}
          scrollProps={{ ...scrollProps, onLayout }}
          floating={!isTyping && floating}
          footer={!isTyping && footer}
          dock={isTyping && !isBeside && <KeypadPanel style={[styles.below, below]}>{submit}</KeypadPanel>}
        >
          <RevealContext value={reveal}>{children}</RevealContext>
        </Screen>
      </SafeAreaInsetsContext>
      {isBeside && <KeypadPanel style={[styles.beside, beside]}>{submit}</KeypadPanel>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  below: { borderTopWidth: size.border },
  beside: { borderLeftWidth: size.border },
});
