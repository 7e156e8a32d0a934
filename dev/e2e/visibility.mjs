/** Waits until the top and bottom edges of `locator` are on screen and no other element covers them. */
export async function waitUntilUnobscured(locator) {
  await locator.page().waitForFunction(
    (element) => {
      const { left, right, top, bottom } = element.getBoundingClientRect();
      return [top + 2, bottom - 2].every((y) =>
        element.contains(document.elementFromPoint((left + right) / 2, y)),
      );
    },
    await locator.elementHandle(),
  );
}
