import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_MS = 30_000;
const RETRY_MS = 100;

/** Repeats `check` until its assertions hold, for what no locator can wait on. */
export async function eventually(check, deadline = Date.now() + PATIENCE_MS) {
  try {
    await check();
  } catch (error) {
    if (Date.now() > deadline) throw error;
    await pause(RETRY_MS);
    await eventually(check, deadline);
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
