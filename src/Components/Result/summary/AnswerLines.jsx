import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/Components/Kit';
import { MathView, RichText } from '@/Components/Math';
import { useLayout } from '@/hooks/useLayout';
import { useWording } from '@/hooks/useWording';
import { clamp } from '@/presentation/plot/polylines';
import { isFlat, richOf } from '@/presentation/result/answerText';
import { relatedSides, termsOf } from '@/presentation/typeset/equationParts';
import { spokenLine } from '@/presentation/typeset/speech';
import { emsOf } from '@/presentation/typeset/textWidth';
import { space } from '@/theme/tokens';

const TALLEST = 260;
const FOLDED = 156;
const FORMULA_SIZES = [15, 22];

/** It breaks before a sign, never after one, where the next line would seem to start with a positive term. */
function Formula({ line, width }) {
  const { language } = useWording();
  const fontSize = clamp(Math.floor(width / emsOf(richOf(line))), ...FORMULA_SIZES);

  return (
    <View accessible role="img" aria-label={spokenLine(line, language)} style={styles.terms}>
      {relatedSides(line.sides)
        .flatMap(termsOf)
        .map((term, index) => (
          <RichText
            key={index}
            color="accent"
            style={[styles.term, { fontSize, lineHeight: 1.6 * fontSize }]}
          >
            {`$${index > 0 ? '{}' : ''}${term}$`}
          </RichText>
        ))}
    </View>
  );
}

const FlatLines = ({ lines, width }) =>
  lines.map((line, index) =>
    line.kind === 'text' ? (
      <RichText key={index}>{line.text}</RichText>
    ) : (
      <Formula key={index} line={line} width={width} />
    ),
  );

/** The formulas of an answer, folded if they are very long. Only stacked mathematics needs a page of its own. */
export default function AnswerLines({ lines, width }) {
  const { t } = useTranslation();
  const [{ height }, onLayout] = useLayout();
  const [isUnfolded, setUnfolded] = useState(false);
  const isTall = height > TALLEST;

  return (
    <View style={styles.answer}>
      <View style={isTall && !isUnfolded && styles.folded}>
        <View onLayout={onLayout}>
          {lines.every(isFlat) ? (
            <FlatLines lines={lines} width={width} />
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
  terms: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  term: { maxWidth: '100%' },
});
