// Stands in for react-native-webview under jest. No page runs: a test plays the page's part.
import { act, useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

/** The mounted WebViews, oldest first: `{ props, received: [message], say(message) }`. */
export const webViews = [];

function createView() {
  const say = (message) =>
    act(async () => view.props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
  const view = { received: [], say };
  return view;
}

export function WebView({ ref, ...props }) {
  const view = useRef(createView());
  useImperativeHandle(ref, () => ({ postMessage: (text) => view.current.received.push(JSON.parse(text)) }));

  useEffect(() => {
    view.current.props = props;
  });
  useEffect(() => {
    const mounted = view.current;
    webViews.push(mounted);
    return () => void webViews.splice(webViews.indexOf(mounted), 1);
  }, []);

  return <View testID="web-view" />;
}
