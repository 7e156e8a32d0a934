import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import mathPage from '@/generated/mathPage';
import { useWording } from '@/hooks/useWording';
import { spokenLine } from '@/presentation/typeset/speech';
import HtmlPage from './HtmlPage';

/** Typesets `lines` at `scale` times the size of body text, and is as tall as they are. */
export default function MathView({ lines, centered = true, scale = 1, ...props }) {
  const { language } = useWording();
  const content = useMemo(() => ({ lines, centered, scale }), [lines, centered, scale]);
  const title = useMemo(() => lines.map((line) => spokenLine(line, language)).join('. '), [lines, language]);

  return <HtmlPage page={mathPage} title={title} content={content} style={styles.oneLine} {...props} />;
}

const styles = StyleSheet.create({
  oneLine: { alignSelf: 'stretch', height: 32 },
});
