import { Text as NativeText, StyleSheet } from 'react-native';
import Text, { useTextStyle } from '@/Components/Kit/Text';
import { useTheme } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { spokenCell } from '@/presentation/typeset/speech';
import RichText from './RichText';

const raised = (exponent) => exponent.replace(/\d/g, (digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[digit]).replace('−', '⁻');

// Lexend has no raised minus, so its exponents come from the text font.
function Exponent({ exponent }) {
  const { fonts } = useTheme();
  const { fontFamily } = useTextStyle();
  const isLexend = fontFamily === fonts.display || fontFamily === fonts.heading;
  return isLexend ? (
    <NativeText style={{ fontFamily: fonts.bold }}>{raised(exponent)}</NativeText>
  ) : (
    raised(exponent)
  );
}

/** A figure in tabular digits, rich text, or a dash for null. It takes Text's props. */
export default function CellText({ cell, style, ...props }) {
  const { language } = useWording();
  const shared = { accessibilityLabel: spokenCell(cell, language), style: [styles.tabular, style], ...props };
  if (cell === null || typeof cell === 'string') return <RichText {...shared}>{cell ?? '—'}</RichText>;

  const { mantissa, exponent, doubtful } = cell;
  const sure = mantissa.length - doubtful;
  return (
    <Text {...shared}>
      {mantissa.slice(0, sure)}
      {doubtful > 0 && (
        <Text color="dimInk" style={styles.doubtful}>
          {mantissa.slice(sure)}
        </Text>
      )}
      {exponent !== null && '×10'}
      {exponent !== null && <Exponent exponent={exponent} />}
    </Text>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  doubtful: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
