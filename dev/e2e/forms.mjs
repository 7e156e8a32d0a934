import assert from 'node:assert/strict';
import { squeezed } from '../pdf/poppler.mjs';
import { tap, waitUntil } from './actions.mjs';

/** Searches first: the catalog is a virtual list, which need not hold a row that is far out of sight. */
export async function openMethod(page, name) {
  await page.getByRole('searchbox').fill(name);
  await page.getByText(name, { exact: true }).click();
}

export const field = (page, name) => page.getByTestId(name).filter({ visible: true });

/** Types into fields, by their names in the form. */
export async function fill(page, texts) {
  for (const [name, text] of Object.entries(texts)) await field(page, name).fill(text);
}

export async function solve(page, method, texts = {}) {
  await openMethod(page, method);
  await fill(page, texts);
  await tap(page, 'Solve');
}

export async function tapKeys(page, ...names) {
  for (const name of names) await tap(page, name);
}

/** Waits until the app or one of its typeset pages reads as `text`, in which spaces do not count. */
export const seeMath = (page, text) =>
  waitUntil(async () => {
    const read = (frame) => frame.innerText('#root', { timeout: 1000 }).then(squeezed, () => '');
    const pages = await Promise.all(page.frames().map(read));
    const isShown = pages.some((shown) => shown.includes(squeezed(text)));
    assert.ok(isShown, `No page reads ${text}. They read: ${pages.join(' | ')}`);
  });
