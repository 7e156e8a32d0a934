import { tap } from './journey.mjs';

export const openMethod = (page, name) => page.getByText(name, { exact: true }).click();

export const field = (page, name) => page.getByTestId(name).filter({ visible: true });

/** Types into fields, by their names in the form. */
export async function fill(page, texts) {
  for (const [name, text] of Object.entries(texts)) await field(page, name).fill(text);
}

export async function tapKeys(page, ...names) {
  for (const name of names) await tap(page, name);
}

/** Waits until the app or one of its typeset pages reads as `text`, in which spaces do not count. */
export async function seeMath(page, text) {
  const squeezed = (shown) => shown.replace(/[\s\u200b]/g, '');
  let pages;
  for (let tries = 0; tries < 100; tries++) {
    const frames = page.frames();
    pages = await Promise.all(
      frames.map((frame) => frame.innerText('#root', { timeout: 1000 }).then(squeezed, () => '')),
    );
    if (pages.some((shown) => shown.includes(squeezed(text)))) return;
    await page.waitForTimeout(150);
  }
  throw new Error(`No page reads ${text}. They read: ${pages.join(' | ')}`);
}
