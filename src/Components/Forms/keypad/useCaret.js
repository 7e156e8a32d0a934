import { useLayoutEffect, useMemo, useRef, useState } from 'react';

// A phone reports the caret late, and in passing places, after each change that the keypad makes.
const ECHO_MS = 250;

/**
 * Lets the keypad edit a TextInput at its caret. The caret is the input's own until an edit places it:
 * `selection` then holds it there until the student moves it or types on a keyboard.
 */
export function useCaret(value, onChange) {
  const [selection, setSelection] = useState(undefined);
  const now = useRef({ text: value, start: value.length, end: value.length, placedAt: 0, onChange });
  useLayoutEffect(() => {
    // Text from elsewhere, such as an example, leaves the caret at its end.
    if (value !== now.current.text) Object.assign(now.current, { start: value.length, end: value.length });
    Object.assign(now.current, { text: value, onChange });
  });

  const caret = useMemo(() => {
    function release() {
      now.current.placedAt = 0;
      setSelection(undefined);
    }
    function edit(change) {
      const { text, start, end } = now.current;
      const next = change({ text, start: Math.min(start, text.length), end: Math.min(end, text.length) });
      Object.assign(now.current, next, { placedAt: Date.now() });
      setSelection({ start: next.start, end: next.end });
      if (next.text !== text) now.current.onChange(next.text);
    }
    function follow({ nativeEvent: { selection: reported } }) {
      const { start, end, placedAt } = now.current;
      if (reported.start === start && reported.end === end) return;
      if (Date.now() - placedAt < ECHO_MS) return setSelection({ start, end });
      Object.assign(now.current, reported);
      release();
    }
    function typed(text) {
      now.current.text = text;
      release();
    }
    return { edit, follow, typed, release };
  }, []);

  return [selection, caret];
}
