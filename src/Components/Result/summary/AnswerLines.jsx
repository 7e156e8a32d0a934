import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/Components/Kit';
import { MathView, RichText } from '@/Components/Math';
import { useLayout } from '@/hooks/useLayout';
import { isFlat, richOf } from '@/presentation/result/answerText';
import { space } from '@/theme/tokens';

const TALLEST = 260;
const FOLDED = 156;
const LONGEST_LARGE_FORMULA = 90;

function FlatLines({ lines }) {
  const isShort = lines.map(richOf).join('').length <= LONGEST_LARGE_FORMULA;
  return lines.map((line, index) => (
    <RichText
      key={index}
      {...(line.kind === 'equation' && { color: 'accent', style: isShort ? styles.large : styles.formula })}
    >
      {richOf(line)}
    </RichText>
  ));
}

/** The formulas of an answer, folded if they are very long. Only stacked mathematics needs a page of its own. */
export default function AnswerLines({ lines }) {
  const { t } = useTranslation();
  const [{ height }, onLayout] = useLayout();
  const [isUnfolded, setUnfolded] = useState(false);
  const isTall = height > TALLEST;

  return (
    <View style={styles.answer}>
      <View style={isTall && !isUnfolded && styles.folded}>
        <View onLayout={onLayout}>
          {lines.every(isFlat) ? (
            <FlatLines lines={lines} />
          ) : (
            <MathView lines={lines} centered={false} scale={1.2} />
          )}
        </View>
      </View>
      {isTall && (
        <Chip
          label={t(isUnfolded ? 'result.showLess' : 'result.showAll')}
          trailingIcon={isUnfolded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setUnfolded(!isUnfolded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: space.sm },
  folded: { height: FOLDED, overflow: 'hidden' },
  formula: { fontSize: 15, lineHeight: 26 },
  large: { fontSize: 19, lineHeight: 32 },
});
