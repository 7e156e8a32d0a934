import { useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { TextField } from '@/Components/Kit';
import { useKeypad } from './keypad/keypadStore';
import { useCaret } from './keypad/useCaret';

const selectAll = ({ text }) => ({ text, start: 0, end: text.length });

/**
 * A TextField that the keypad types into, with the keys of `layout`. While it is focused its `anchor` (a
 * view's ref, or else itself) stays in sight. With `replaces`, typing starts by replacing what it holds.
 */
export default function MathInput({
  name,
  layout = 'number',
  anchor,
  replaces = false,
  value,
  onChange,
  onKeyboardChange = onChange,
  style,
  ...props
}) {
  const input = useRef(null);
  const frame = useRef(null);
  const [selection, caret] = useCaret(value, onChange);
  const { register, enter, leave, next } = useKeypad((state) => state.actions);
  const usesSystemKeyboard = useKeypad((state) => state.usesSystemKeyboard);

  const field = useMemo(
    () => ({
      name,
      layout,
      anchor: anchor ?? frame,
      edit: caret.edit,
      focus: () => input.current.focus(),
      blur: () => input.current.blur(),
    }),
    [name, layout, anchor, caret],
  );
  useEffect(() => register(field), [register, field]);

  return (
    <View ref={frame} collapsable={false} style={style}>
      <TextField
        ref={input}
        testID={name}
        value={value}
        selection={selection}
        inputMode={usesSystemKeyboard ? 'text' : 'none'}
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
          caret.release();
          onKeyboardChange(text);
        }}
        onFocus={() => {
          enter(field);
          if (replaces) caret.edit(selectAll);
        }}
        onBlur={() => {
          caret.release();
          leave(field);
        }}
        {...props}
      />
    </View>
  );
}
