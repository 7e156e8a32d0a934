import { convert } from '../../arithmetic/index.js';

/** `{ fine, A, b }`: the system with more digits. A grid that only rounding made readable is carried over as it is. */
export function finerSystem({ A, b }, { ar, finer }) {
  const { ar: fine, problem } = finer();
  const carried = (row) => row?.map((entry) => convert(entry, ar, fine));
  return { fine, A: problem.A ?? A.map(carried), b: problem.b ?? carried(b) };
}
