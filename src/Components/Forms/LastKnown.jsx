import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Draws `children(value)`. While the value is null, because the text is half typed, the last stays, dimmed. */
export default function LastKnown({ value, children }) {
  const [last, setLast] = useState(value);
  if (value && value !== last) setLast(value);

  // Were it flattened while undimmed, a phone would move the WebView to a new parent at each change.
  return (
    <View collapsable={false} style={[styles.place, !value && styles.stale]}>
      {last && children(last)}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { minHeight: 32, justifyContent: 'center' },
  stale: { opacity: 0.3 },
});
