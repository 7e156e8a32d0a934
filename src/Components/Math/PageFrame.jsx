import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

// A URL outside `originWhitelist` opens in the browser, so every origin is allowed and `isOwnPage` rejects it.
const ALL_ORIGINS = ['*'];
const isOwnPage = ({ url }) => url === 'about:blank';

// On iOS, WebView logs a warning on each render in which this array has a new identity.
const DATA_DETECTOR_TYPES = ['none'];

/** Renders `html` in a WebView and exchanges strings with it. Remounts when the WebView's process terminates. */
export default function PageFrame({ ref, html, scrolls, onText }) {
  const webView = useRef(null);
  const [remountCount, setRemountCount] = useState(0);
  const source = useMemo(() => ({ html }), [html]);
  const remountWebView = () => setRemountCount((count) => count + 1);
  useImperativeHandle(ref, () => ({ post: (text) => webView.current?.postMessage(text) }), []);

  return (
    <WebView
      key={remountCount}
      ref={webView}
      source={source}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isOwnPage}
      onMessage={({ nativeEvent }) => onText(nativeEvent.data)}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
      scrollEnabled={scrolls}
      nestedScrollEnabled={scrolls}
      showsVerticalScrollIndicator={scrolls}
      bounces={false}
      overScrollMode="never"
      automaticallyAdjustContentInsets={false}
      // By default, iOS restores the status bar style of mount time whenever a window such as the keyboard opens.
      autoManageStatusBarEnabled={false}
      dataDetectorTypes={DATA_DETECTOR_TYPES}
      setBuiltInZoomControls={false}
      // The page applies `fontScale` itself, so Android must not apply it again.
      textZoom={100}
      minimumFontSize={1}
      style={styles.transparent}
    />
  );
}

const styles = StyleSheet.create({
  transparent: { backgroundColor: 'transparent' },
});
