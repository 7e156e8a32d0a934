const MOVES = 30;

export const stepsFrame = (page) => page.frameLocator('iframe[title="Steps"]');

/** The selected step's card, once it is that of step `number`. */
export const openCard = (page, number) =>
  stepsFrame(page).locator(`.selected:has(.badge:text-is("${number}"))`);

export const plotOf = (page) =>
  page.getByTestId('result-scroll').getByRole('img', { name: /\. (Graph|Heat map)/ });

/** Moves fingers over an element. `fingersAt(share)` gives their offsets from its centre as the share goes 0 to 1. */
export async function touch(element, fingersAt) {
  await element.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await element.boundingBox();
  const session = await element.page().context().newCDPSession(element.page());
  const send = (type, fingers) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(([right, down], id) => ({
        id,
        x: x + width / 2 + right,
        y: y + height / 2 + down,
      })),
    });
  for (let move = 0; move <= MOVES; move += 1)
    await send(move ? 'touchMove' : 'touchStart', fingersAt(move / MOVES));
  await send('touchEnd', []);
}
