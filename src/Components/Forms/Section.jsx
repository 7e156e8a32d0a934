import { use, useEffect, useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import FieldError from './FieldError';
import { RevealContext } from './useReveal';

// Long enough for the keypad to close and the message to take its place.
const SETTLE_MS = 100;

/**
 * Some fields, by their `names`: `children(messages)` draws them with their messages. Each new `refusal`
 * (`{ name }`, the first faulty field) that names one of them scrolls here.
 */
export default function Section({ names, errors, refusal, onOffer, children }) {
  const { getValues } = useFormContext();
  const reveal = use(RevealContext);
  const view = useRef(null);
  const ownRefusal = names.includes(refusal?.name) ? refusal : null;

  useEffect(() => {
    const timer = ownRefusal && setTimeout(() => reveal(view, 'bottom'), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [ownRefusal, reveal]);

  const messages = names
    .filter((name) => errors[name]?.owner === name)
    .map((name) => <FieldError key={name} error={errors[name]} typed={getValues(name)} onOffer={onOffer} />);

  return (
    <View ref={view} collapsable={false} style={styles.section}>
      {children(messages)}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
});
