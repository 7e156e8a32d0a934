import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Pressable } from '@/Components/Kit';
import { RichText } from '@/Components/Math';
import { runsOf } from '@/presentation/typeset/runs';
import { radius, space } from '@/theme/tokens';

const REPEAT_MS = 90;
const HALF_KEY_GAP = space.xs / 2;
// Extends the touch target over the gap between rows.
const HIT_SLOP = { top: HALF_KEY_GAP, bottom: HALF_KEY_GAP };

function sizeOf(label) {
  if ('+−×÷='.includes(label)) return styles.operator;
  if (label.length === 1 || label.startsWith('$')) return styles.sign;
  return label.length > 4 && !label.includes('$') ? styles.longName : styles.name;
}

export default function Key({ definition: { id, label, icon, spoken, look = 'page', repeats }, onPress }) {
  const { t } = useTranslation();
  const description = spoken ?? t(`form.keys.${id}`);
  // Voice control finds a key by its visible text.
  const visibleText = icon
    ? ''
    : runsOf(label)
        .map((run) => run.text)
        .join('');
  const repeatTimerRef = useRef(null);
  const stopRepeat = () => clearInterval(repeatTimerRef.current);
  const startRepeat = () => {
    repeatTimerRef.current = setInterval(onPress, REPEAT_MS);
  };
  useEffect(() => stopRepeat, []);

  return (
    <Pressable
      aria-label={visibleText.length > 1 ? `${visibleText}: ${description}` : description}
      tabIndex={-1}
      look={look}
      radius={radius.sm}
      horizontalInset={HALF_KEY_GAP}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      onLongPress={repeats ? startRepeat : undefined}
      onPressOut={stopRepeat}
      style={styles.key}
    >
      {icon ? (
        <Icon name={icon} color={look === 'accent' ? 'onAccent' : 'ink'} />
      ) : (
        <RichText variant="chip" maxFontSizeMultiplier={1.1} style={sizeOf(label)}>
          {label}
        </RichText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, userSelect: 'none' },
  operator: { fontSize: 24, lineHeight: 30 },
  sign: { fontSize: 18, lineHeight: 26 },
  name: { fontSize: 13 },
  longName: { fontSize: 11, letterSpacing: -0.2 },
});
