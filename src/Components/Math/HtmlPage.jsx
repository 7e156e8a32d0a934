import { useCallback, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { pageHtml } from '@/presentation/pages/pageHtml';
import PageFrame from './PageFrame';

/**
 * Shows a `page` from src/generated, which loads once. The theme and `content` reach it as messages, and again
 * if it has to be reloaded. `onMessage` gets what the page sends, starting with `{ type: 'ready' }` after each
 * load, and `ref.current.send` answers. A page that reports its height is given that height.
 */
export default function HtmlPage({ ref, page, title, content, scrolls = false, onMessage, style, ...props }) {
  const { colors } = useTheme();
  const { language } = useWording();
  const { fontScale } = useWindowDimensions();
  const frame = useRef(null);
  const [loadCount, setLoadCount] = useState(0);
  const [height, setHeight] = useState(null);
  const html = useMemo(() => pageHtml(page), [page]);

  const send = useCallback((message) => frame.current?.post(JSON.stringify(message)), []);
  useImperativeHandle(ref, () => ({ send }), [send]);

  useEffect(() => {
    if (loadCount > 0) send({ type: 'look', colors, fontScale, language, title });
  }, [send, loadCount, colors, fontScale, language, title]);

  useEffect(() => {
    if (loadCount > 0 && content !== undefined) send({ type: 'content', content });
  }, [send, loadCount, content, language]);

  function handleMessage(text) {
    const message = JSON.parse(text);
    if (message.type === 'ready') setLoadCount((count) => count + 1);
    if (message.type === 'height') setHeight(message.height);
    if (message.type) onMessage?.(message);
  }

  // A collapsable View is unflattened when `style` sets an opacity, which detaches and reattaches the WebView.
  return (
    <View collapsable={false} style={[style, height !== null && { height }]} {...props}>
      <PageFrame ref={frame} html={html} title={title} scrolls={scrolls} onText={handleMessage} />
    </View>
  );
}
