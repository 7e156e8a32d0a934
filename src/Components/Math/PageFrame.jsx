import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

// An address outside this list would be opened in the browser, so all are let through to be refused below.
const EVERY_ORIGIN = ['*'];
const isOwnPage = ({ url }) => url === 'about:blank';

/** Shows `html` and carries text to and from it. When the system kills the page, it is loaded afresh. */
export default function PageFrame({ ref, html, scrolls, onText }) {
  const webView = useRef(null);
  const [life, setLife] = useState(0);
  const source = useMemo(() => ({ html }), [html]);
  const revive = () => setLife((count) => count + 1);
  useImperativeHandle(ref, () => ({ post: (text) => webView.current?.postMessage(text) }), []);

  return (
    <WebView
      key={life}
      ref={webView}
      source={source}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isOwnPage}
      onMessage={({ nativeEvent }) => onText(nativeEvent.data)}
      onContentProcessDidTerminate={revive}
      onRenderProcessGone={revive}
      scrollEnabled={scrolls}
      nestedScrollEnabled={scrolls}
      showsVerticalScrollIndicator={scrolls}
      bounces={false}
      overScrollMode="never"
      automaticallyAdjustContentInsets={false}
      dataDetectorTypes={['none']}
      setBuiltInZoomControls={false}
      // The page applies the system's text size itself, and Android must not apply it again.
      textZoom={100}
      minimumFontSize={1}
      style={styles.clear}
    />
  );
}

const styles = StyleSheet.create({
  clear: { backgroundColor: 'transparent' },
});
