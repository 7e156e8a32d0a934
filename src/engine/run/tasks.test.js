import { finishInSlices } from './tasks.js';

function* busyFor(milliseconds) {
  const end = Date.now() + milliseconds;
  for (let done = 0; Date.now() < end; done++) yield { done, total: Infinity };
  return 'finished';
}

test('other work runs between the slices of a task', async () => {
  const order = [];
  setTimeout(() => order.push('timer'));
  const onProgress = jest.fn();
  order.push(await finishInSlices(busyFor(200), { onProgress }));
  expect(order).toEqual(['timer', 'finished']);
  expect(onProgress).toHaveBeenCalledWith({ done: expect.any(Number), total: Infinity });
});

test('an aborted task gives null', async () => {
  const controller = new AbortController();
  const outcome = finishInSlices(busyFor(Infinity), { signal: controller.signal });
  controller.abort();
  expect(await outcome).toBeNull();
});
