import assert from 'node:assert/strict';
import { waitUntil } from './actions.mjs';

/** Runs in the browser. Hit-tests a point just inside the top edge and the bottom edge of `element`. */
function isUnobscured(element) {
  const { left, right, top, bottom } = element.getBoundingClientRect();
  const centerX = (left + right) / 2;
  return [top + 2, bottom - 2].every((y) => element.contains(document.elementFromPoint(centerX, y)));
}

/** Waits until the top and bottom edges of `locator` are on screen and no other element covers them. */
export async function waitUntilUnobscured(locator) {
  // `locator` is resolved on every retry, because a remount would detach an element handle.
  await waitUntil(async () => {
    assert.ok(await locator.evaluate(isUnobscured), `${locator} is off screen or covered.`);
  });
}
