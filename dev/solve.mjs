// Answers one JSON request a line with the code that the screens use. docs/architecture.md lists the requests.
import { createInterface } from 'node:readline';
import { answerExpression } from './doorway/expression.mjs';
import { answerMethod } from './doorway/method.mjs';
import { answerPaste } from './doorway/paste.mjs';
import { answerSymbolic } from './doorway/symbolic.mjs';

// A request is known by the key that it holds.
const ANSWERERS = {
  method: answerMethod,
  evaluate: answerExpression,
  paste: answerPaste,
  operation: answerSymbolic,
};

function answer(line) {
  try {
    const request = JSON.parse(line);
    const kind = Object.keys(ANSWERERS).find((key) => key in request);
    if (!kind) throw new Error(`A request needs one of these keys: ${Object.keys(ANSWERERS).join(', ')}`);
    return ANSWERERS[kind](request);
  } catch (error) {
    console.error(error);
    return { status: 'error', message: error.message };
  }
}

for await (const line of createInterface({ input: process.stdin })) {
  if (line.trim()) console.log(JSON.stringify(answer(line)));
}
