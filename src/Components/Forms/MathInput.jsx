import { use, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { IconButton, TextField } from '@/Components/Kit';
import { AnchorContext } from './InSight';
import { clear } from './keypad/editing';
import { KeypadContext, useKeypad } from './keypad/keypadStore';
import { useCaret } from './keypad/useCaret';
import { RevealContext } from './useReveal';

const KEYPAD_PROPS = { inputMode: 'none' };
// The default iOS keyboard replaces "--" with an em dash, which parses as a single minus sign.
const SYSTEM_KEYBOARD_PROPS = Platform.select({
  ios: { keyboardType: 'ascii-capable', showSoftInputOnFocus: true },
  default: { inputMode: 'text' },
});

const selectAll = ({ text }) => ({ text, start: 0, end: text.length });

/**
 * A TextField that the keypad types into, with the keys of `layout`. With `replaces`, typing starts
 * by replacing what it holds; without, a button clears it.
 */
export default function MathInput({
  name,
  layout = 'number',
  replaces = false,
  value,
  onChange,
  onKeyboardChange = onChange,
  style,
  ...props
}) {
  const { t } = useTranslation();
  const input = useRef(null);
  const frame = useRef(null);
  const anchor = use(AnchorContext) ?? frame;
  const keypad = use(KeypadContext);
  const reveal = use(RevealContext);
  const [selection, caret] = useCaret(value, onChange);
  const { register, enter, leave, next } = useKeypad((state) => state.actions);
  const usesSystemKeyboard = useKeypad((state) => state.usesSystemKeyboard);

  const field = useMemo(
    () => ({
      name,
      layout,
      anchor,
      edit(change) {
        caret.edit(change);
        reveal(anchor);
      },
      focus: () => input.current.focus(),
      blur: () => input.current.blur(),
    }),
    [name, layout, anchor, caret, reveal],
  );
  useEffect(() => register(field), [register, field]);

  function clearField() {
    field.focus();
    field.edit(clear);
  }
  const clearButton = !replaces && value !== '' && (
    <IconButton look="flat" icon="close" color="softInk" label={t('form.keys.clear')} onPress={clearField} />
  );

  return (
    <View ref={frame} collapsable={false} style={style}>
      <TextField
        ref={input}
        testID={name}
        value={value}
        selection={selection}
        {...(usesSystemKeyboard ? SYSTEM_KEYBOARD_PROPS : KEYPAD_PROPS)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        enterKeyHint="next"
        // The web's TextInput does not know submitBehavior yet.
        blurOnSubmit={false}
        onSubmitEditing={next}
        onSelectionChange={caret.follow}
        onKeyPress={caret.release}
        onChangeText={(text) => {
          caret.typed(text);
          onKeyboardChange(text);
        }}
        onFocus={() => {
          // A swap of keyboards focuses the field again, and must leave its caret alone.
          if (keypad.getState().active === field) caret.edit((unchanged) => unchanged);
          else if (replaces) caret.edit(selectAll);
          enter(field);
        }}
        onBlur={() => {
          caret.release();
          leave(field);
        }}
        trailing={clearButton}
        inputStyle={styles.input}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { letterSpacing: 0.5 },
});
