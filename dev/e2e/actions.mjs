import { setTimeout } from 'node:timers/promises';

const ASSERTION_TIMEOUT_MS = 30_000;
const RETRY_INTERVAL_MS = 100;
const CLOCK_PAUSE_OFFSET_MS = 60_000;

/** Retries `assertCondition` until it stops throwing, for conditions that a locator cannot express. */
export async function waitUntil(assertCondition) {
  const deadline = Date.now() + ASSERTION_TIMEOUT_MS;
  while (true) {
    try {
      return await assertCondition();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(RETRY_INTERVAL_MS);
    }
  }
}

/** Waits until the text shows on the screen in front; those behind it stay in the page. */
export const see = (page, text) =>
  page
    .getByRole('main')
    .or(page.getByRole('dialog'))
    .getByText(text)
    .filter({ visible: true })
    .first()
    .waitFor();

export const tap = (page, name, role = 'button') => page.getByRole(role, { name, exact: true }).click();

export const openTab = (page, name) => tap(page, name, 'tab');

/** Reloads `page` with fake timers, which follow real time until `pauseClock` is called. */
export async function reloadWithFakeClock(page) {
  await page.clock.install({ time: '2026-09-01T12:00' });
  await page.reload();
}

export async function pauseClock(page) {
  const currentTime = await page.evaluate(() => Date.now());
  // `pauseAt` rejects a past timestamp, and the clock advances during the call.
  await page.clock.pauseAt(currentTime + CLOCK_PAUSE_OFFSET_MS);
}
