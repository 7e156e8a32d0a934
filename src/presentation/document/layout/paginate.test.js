import * as fc from 'fast-check';
import { fuzzing } from '../../../../dev/testing/fuzz.js';
import { finish } from '../../../engine/run/tasks.js';
import { columnGroups } from './columns.js';
import { paginatePieces } from './paginate.js';

// Here a piece is as tall as its text is long.
const piece = (html, more) => ({ html, height: html.length, ...more });
const heading = () => piece('H', { keepsWithNext: true });
const PAGE_HEIGHT = 10;

function splitPiece(html, maxHeight) {
  if (html.length <= maxHeight) return [piece(html)];
  return [piece(html.slice(0, maxHeight)), ...splitPiece(html.slice(maxHeight), PAGE_HEIGHT)];
}

const getPages = (...pieces) => finish(paginatePieces(pieces.flat(2), PAGE_HEIGHT, splitPiece));

function table(rowCount) {
  const frame = { opening: piece('['), reopening: piece('[+'), closing: ']' };
  return Array.from({ length: rowCount }, () => piece('r', { frame }));
}

test('a block that fits on a page is never cut, and its heading goes with it', () => {
  expect(getPages(piece('aaaaaa'), heading(), piece('bbbb'))).toEqual(['aaaaaa', 'Hbbbb']);
});

test('a table is whole on each page, under its header', () => {
  expect(getPages(piece('aaaa'), table(15))).toEqual(['aaaa[rrrrr]', '[+rrrrrrrr]', '[+rr]']);
});

test('a block taller than a page starts where it is, unless little room is left', () => {
  expect(getPages(piece('aa'), piece('b'.repeat(12)))).toEqual(['aabbbbbbbb', 'bbbb']);
  expect(getPages(piece('aaaaaaaa'), piece('b'.repeat(12)))).toEqual(['aaaaaaaa', 'bbbbbbbbbb', 'bb']);
});

test('a block taller than a page starts on the next page if its first line does not fit', () => {
  const tallPiece = piece('b'.repeat(12), { minFirstPartHeight: 7 });
  expect(getPages(piece('aaaa'), heading(), tallPiece)).toEqual(['aaaa', 'Hbbbbbbbbb', 'bbb']);
});

test('no page is overfull or blank, no heading is stranded, and nothing is lost', () => {
  const size = fc.integer({ min: 1, max: 25 });
  const content = fc.oneof(
    size.map((height) => piece('a'.repeat(height))),
    size.map(table),
  );
  const section = fc
    .tuple(fc.boolean(), content)
    .map(([isHeaded, body]) => (isHeaded ? [heading(), body] : [body]));
  fc.assert(
    fc.property(fc.array(section), (sections) => {
      const pages = getPages(...sections);
      expect(pages.filter((page) => !/^.{0,9}[ar]$/.test(page.replaceAll(']', '')))).toEqual([]);
      expect(pages.join('').replace(/\W/g, '')).toBe(
        sections
          .flat(2)
          .map(({ html }) => html)
          .join(''),
      );
    }),
    fuzzing(300),
  );
});

test('columns split into the fewest and most even blocks', () => {
  expect(columnGroups([30, 30, 30], 100)).toEqual([[0, 1, 2]]);
  expect(columnGroups([30, 30, 30, 30], 100).map(String)).toEqual(['0,1', '2,3']);
  expect(columnGroups([30, 500, 30, 30], 100).map(String)).toEqual(['0', '1', '2,3']);
});
