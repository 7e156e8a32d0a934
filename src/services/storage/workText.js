// A run or symbolic entry as lines of JSON: one for all but its steps, then one for each step.
import { arithmeticOf } from '../../engine/arithmetic/index.js';
import { packNumbers, unpackNumbers } from '../../engine/run/packing.js';

// At most 750 KB in UTF-8. Android cannot read back a value of over 2 MB.
const CHUNK_LENGTH = 250_000;

/** A task that gives the text in chunks. A line may run on into the next chunk, so no step is too large. */
export function* chunksOf({ steps, ...outline }) {
  const ar = arithmeticOf(outline.precision.arithmetic);
  const chunks = [];
  let text = '';
  for (const part of [outline, ...steps]) {
    text += `${JSON.stringify(packNumbers(part, ar))}\n`;
    for (; text.length > CHUNK_LENGTH; text = text.slice(CHUNK_LENGTH))
      chunks.push(text.slice(0, CHUNK_LENGTH));
    yield;
  }
  return [...chunks, text];
}

function* linesOf(chunks) {
  let unfinished = '';
  for (const chunk of chunks) {
    const lines = (unfinished + chunk).split('\n');
    unfinished = lines.pop();
    yield* lines;
  }
}

/** A task that reads the chunks back. */
export function* workIn(chunks) {
  const lines = linesOf(chunks);
  const outline = JSON.parse(lines.next().value);
  const ar = arithmeticOf(outline.precision.arithmetic);
  const steps = [];
  for (const line of lines) {
    steps.push(unpackNumbers(JSON.parse(line), ar));
    yield;
  }
  return { ...unpackNumbers(outline, ar), steps };
}

export const lengthOf = (chunks) => chunks.reduce((length, chunk) => length + (chunk?.length ?? 0), 0);
