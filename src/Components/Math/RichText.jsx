import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import Text, { useTextStyle } from '@/Components/Kit/Text';
import { useWording } from '@/hooks/useWording';
import { runsOf } from '@/presentation/typeset/runs';
import { spokenRich } from '@/presentation/typeset/speech';
import { mathFamily } from '@/theme/mathTypography';

const Runs = memo(function Runs({ rich }) {
  const { fontSize } = useTextStyle();
  return runsOf(rich).map(({ text, face, level, scale }, index) =>
    face === 'text' ? (
      text
    ) : (
      <NativeText key={index} style={runStyle(mathFamily(face, level), fontSize * scale)}>
        {text}
      </NativeText>
    ),
  );
});

/** Native text whose child is rich text with simple TeX. It takes Text's props, and inherits as Text does. */
export default function RichText({ children: rich, ...props }) {
  const { language } = useWording();
  return (
    <Text accessibilityLabel={rich.includes('$') ? spokenRich(rich, language) : undefined} {...props}>
      <Runs rich={rich} />
    </Text>
  );
}

const runStyle = (fontFamily, fontSize) => ({
  fontFamily,
  fontSize,
  letterSpacing: 0,
  textTransform: 'none',
});
