import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useStore } from 'zustand';
import { KeypadContext, createKeypadStore } from './keypadStore';

// Android carries out a focus command ahead of the props that changed in the same frame.
const PROPS_APPLIED_MS = 50;

export default function KeypadProvider({ children }) {
  const navigation = useNavigation();
  const [keypad] = useState(createKeypadStore);
  const isOpen = useStore(keypad, (state) => state.active !== null);
  const usesSystemKeyboard = useStore(keypad, (state) => state.usesSystemKeyboard);
  const { close } = useStore(keypad, (state) => state.actions);

  useEffect(() => navigation.addListener('blur', close), [navigation, close]);

  // An input takes up another kind of keyboard only when it is focused anew.
  useEffect(() => {
    const { active } = keypad.getState();
    const timer = setTimeout(() => {
      if (!active || keypad.getState().active !== active) return;
      active.blur();
      active.focus();
    }, PROPS_APPLIED_MS);
    return () => clearTimeout(timer);
  }, [keypad, usesSystemKeyboard]);

  // Back puts the keypad away, as it does a keyboard.
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, [isOpen, close]);

  return <KeypadContext value={keypad}>{children}</KeypadContext>;
}
