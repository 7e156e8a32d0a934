// Chooses which of a step's lines stand side by side. Each line has a `share`: its part of the step's width.
const MOST_COLUMNS = 4;
// More lines than this could be taller than a page, and a matrix cannot be split along with them.
const MAX_LINES_BESIDE_MATRIX = 16;

const isMatrix = ({ kind }) => kind === 'matrix';
const widest = (lines) => Math.max(...lines.map(({ share }) => share));

// Neighbours belong together by the first of these that enough of them have in common.
const BONDS = [
  { least: 2, of: isMatrix },
  { least: 3, of: ({ sides }) => sides?.[0].replace(/[\d.{,}]/g, '') },
  { least: 3, of: ({ sides, share }) => sides && share <= 1 / MOST_COLUMNS },
  { least: 2, of: ({ sides, share }) => sides && share <= 1 / 2 },
];

function runsOf(lines, bondOf) {
  const runs = [];
  lines.map(bondOf).forEach((bond, index, bonds) => {
    if (bond && bond === bonds[index - 1]) runs[runs.length - 1].push(lines[index]);
    else runs.push([lines[index]]);
  });
  return runs;
}

function inEvenRows(lines) {
  const most = Math.max(1, Math.min(MOST_COLUMNS, Math.floor(1 / widest(lines))));
  const rowCount = Math.ceil(lines.length / most);
  return { columns: Math.ceil(lines.length / rowCount), cells: lines.map((line) => [line]) };
}

/** Returns a grid of the step's only matrix, which is its first or last line, beside its other lines, or null. */
function createGridBesideMatrix(lines) {
  if (lines.length > MAX_LINES_BESIDE_MATRIX) return null;
  const splitIndex = isMatrix(lines[0]) ? 1 : lines.length - 1;
  const cells = [lines.slice(0, splitIndex), lines.slice(splitIndex)];
  const hasMatrixCell = lines.filter(isMatrix).length === 1 && cells.some((cell) => cell.every(isMatrix));
  return hasMatrixCell && widest(cells[0]) + widest(cells[1]) <= 1 ? { columns: 2, cells } : null;
}

/** Gives grids, `{ columns, cells }`, which are read row by row. A cell is a list of lines. */
export function gridsOf(lines) {
  const beside = lines.length > 1 && createGridBesideMatrix(lines);
  if (beside) return [beside];
  const groups = [];
  for (const { least, of } of BONDS) {
    const taken = new Set(groups.flat());
    groups.push(
      ...runsOf(lines, (line) => !taken.has(line) && of(line)).filter((run) => run.length >= least),
    );
  }
  return groups.map(inEvenRows).filter(({ columns }) => columns > 1);
}
