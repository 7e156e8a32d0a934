/** `[width, height]` of the smallest supported phone, in portrait and in landscape. */
export const SMALL_PHONE_VIEWPORTS = [
  [320, 568],
  [568, 320],
];

/**
 * Opens a fresh install of the app on a phone-sized page, with any `stored` pairs of key and text.
 * `faults` gathers console errors, page errors and requests that leave the app, which are also stopped.
 */
export async function openApp(
  browser,
  {
    url = process.env.ITERAND_URL,
    width = 390,
    height = 844,
    colorScheme = 'light',
    locale = 'en-US',
    stored = [],
    ...more
  } = {},
) {
  const { origin } = new URL(url);
  const localStorage = [...stored].map(([name, value]) => ({ name, value }));
  const storageState = { cookies: [], origins: [{ origin, localStorage }] };
  const context = await browser.newContext({
    viewport: { width, height },
    colorScheme,
    locale,
    storageState,
    ...more,
  });
  const faults = [];
  context.on('console', (message) => message.type() === 'error' && faults.push(`console: ${message.text()}`));
  context.on('weberror', (fault) => faults.push(`page: ${fault.error().stack}`));
  await context.route(
    (address) => address.origin !== origin,
    (route) => {
      faults.push(`request: ${route.request().url()}`);
      return route.abort();
    },
  );

  const page = await context.newPage();
  // A development server bundles the app on the first request.
  await page.goto(url, { timeout: 240_000 });
  await page
    .getByRole('tablist')
    .waitFor()
    .catch((cause) => Promise.reject(new Error(`The app did not start.\n${faults.join('\n')}`, { cause })));
  return { page, faults };
}
