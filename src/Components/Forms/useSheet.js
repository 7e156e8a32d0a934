import { useState } from 'react';
import { useKeypad } from './keypad/keypadStore';

/** Gives `open`, which also puts the keypad away, and the props of the Sheet that it opens. */
export function useSheet() {
  const [visible, setVisible] = useState(false);
  const { close } = useKeypad((state) => state.actions);

  function open() {
    close();
    setVisible(true);
  }
  return { open, visible, onClose: () => setVisible(false) };
}
