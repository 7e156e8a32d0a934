import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Banner, Icon, Text } from '@/Components/Kit';
import { RichText } from '@/Components/Math';
import { useWording } from '@/hooks/useWording';
import { spokenRich } from '@/presentation/typeset/speech';

const AROUND = 9;

/** The stretch of typed text around `position`, with a pointer under the character at fault. */
function Cause({ typed, position }) {
  const start = Math.max(0, position - AROUND);
  const end = position + 1 + AROUND;
  const shown = (from, to) => typed.slice(from, to).replace(/\s/g, '\u00a0');

  return (
    <View aria-hidden style={styles.cause}>
      <Text variant="strong">{(start > 0 ? '…' : '') + shown(start, position)}</Text>
      <View style={styles.culprit}>
        <Text variant="strong" color="red">
          {shown(position, position + 1) || '\u00a0\u00a0'}
        </Text>
        <View style={styles.pointer}>
          <Icon name="menu-up" color="red" size={24} />
        </View>
      </View>
      <Text variant="strong" numberOfLines={1} style={styles.rest}>
        {shown(position + 1, end) + (end < typed.length ? '…' : '')}
      </Text>
    </View>
  );
}

/** Shows a worded notice about the text `typed`. */
export default function FieldError({ error: { text, hint, position, offer }, typed, onOffer }) {
  const hasCause = position !== undefined && typeof typed === 'string' && typed.trim() !== '';
  const spoken = spokenRich(text, useWording().language);

  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  return (
    <Banner
      tone="bad"
      title={<RichText>{text}</RichText>}
      text={hint && <RichText>{hint}</RichText>}
      action={offer && { label: <RichText>{offer.label}</RichText>, onPress: () => onOffer(offer) }}
    >
      {hasCause && <Cause typed={typed} position={position} />}
    </Banner>
  );
}

const styles = StyleSheet.create({
  cause: { flexDirection: 'row', paddingBottom: 6 },
  culprit: { alignItems: 'center' },
  pointer: { position: 'absolute', bottom: -15, width: 24 },
  rest: { flexShrink: 1 },
});
