// A page's end of its conversation with <HtmlPage>, in a phone's WebView and in the web's iframe alike.

export const root = document.getElementById('root');

export function send(message) {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

function look({ colors, fontScale, language, title }) {
  const { style } = document.documentElement;
  for (const [name, color] of Object.entries(colors)) style.setProperty(`--${name}`, color);
  style.setProperty('--fontScale', fontScale);
  document.documentElement.lang = language;
  document.title = title;
}

/** Hands each message to the handler named by its `type`. The handler `content` gets <HtmlPage>'s content. */
export function connect(handlers) {
  function receive({ data }) {
    // Browser extensions and test tools post messages of their own to every frame.
    if (!String(data).startsWith('{"')) return;
    const message = JSON.parse(data);
    if (message.type === 'look') look(message);
    else handlers[message.type]?.(message.type === 'content' ? message.content : message);
  }
  // Android delivers messages to the document, iOS and the web to the window.
  document.addEventListener('message', receive);
  window.addEventListener('message', receive);
  window.addEventListener('load', () => send({ type: 'ready' }));
}

/** Makes <HtmlPage> as tall as the page. Gives a function that reports the height at once. */
export function reportHeight() {
  const report = () => {
    if (root.offsetWidth > 0 && root.hasChildNodes())
      send({ type: 'height', height: Math.ceil(root.getBoundingClientRect().height) });
  };
  new ResizeObserver(report).observe(root);
  return report;
}
