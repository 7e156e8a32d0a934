// Plays react-native-webview's part in Chromium: the same HTML at about:blank, the same bridge and events.
import { EventEmitter, once } from 'node:events';
import { pageHtml } from '../src/presentation/pages/pageHtml.js';

const RECEIVERS = { android: 'document', ios: 'window' };
export const PHONES = Object.keys(RECEIVERS);

/**
 * Loads a page from src/generated and waits until it is ready.
 * `next(type)` gives its next message of that type, and `listen(listener)` hears them all.
 */
export async function openWebView(browser, source, { phone = 'android', ...options } = {}) {
  const page = await browser.newPage(options);
  const messages = new EventEmitter();
  const next = async (type) => (await once(messages, type))[0];
  await page.exposeFunction('toApp', (text) => {
    const message = JSON.parse(text);
    messages.emit('any', message);
    messages.emit(message.type, message);
  });
  await page.evaluate(() => (window.ReactNativeWebView = { postMessage: window.toApp }));
  await Promise.all([next('ready'), page.setContent(pageHtml(source))]);

  function send(message) {
    const event = JSON.stringify({ data: JSON.stringify(message) });
    return page.evaluate(`${RECEIVERS[phone]}.dispatchEvent(new MessageEvent('message', ${event}))`);
  }
  return { page, send, next, listen: (listener) => messages.on('any', listener) };
}
