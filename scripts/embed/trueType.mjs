// Just enough of the TrueType format to move every outline up or down, rename a font and widen its spaces.
const FLAG = { shortX: 2, shortY: 4, repeats: 8, sameX: 16, sameY: 32 };
const HEAD = { checksum: 8, unitsPerEm: 18, yMin: 38, yMax: 42, longOffsets: 50 };
const HHEA = { advanceCount: 34 };
const GLYPH = { yMin: 4, yMax: 8, contourEnds: 10 };
const FONT_CHECKSUM = 0xb1b0afba;

const times = (count, make) => Array.from({ length: count }, (_, i) => make(i));
const shorts = (...values) => Buffer.from(Uint16Array.from(values).buffer).swap16();
const longs = (...values) => Buffer.from(Uint32Array.from(values).buffer).swap32();
const padded = (data) => Buffer.concat([data], Math.ceil(data.length / 4) * 4);
const checksumOf = (data) =>
  times(data.length / 4, (i) => data.readUInt32BE(4 * i)).reduce((a, b) => a + b, 0);
const offsetsOf = (parts, start) => parts.reduce((all, part) => [...all, all.at(-1) + part.length], [start]);

function readTables(font) {
  const entries = times(font.readUInt16BE(4), (i) => {
    const entry = font.subarray(12 + 16 * i);
    const start = entry.readUInt32BE(8);
    return [
      entry.toString('latin1', 0, 4),
      Buffer.from(font.subarray(start, start + entry.readUInt32BE(12))),
    ];
  });
  return Object.fromEntries(entries);
}

function writeTables(header, tables) {
  tables.head.writeUInt32BE(0, HEAD.checksum);
  const tags = Object.keys(tables);
  const bodies = tags.map((tag) => padded(tables[tag]));
  const offsets = offsetsOf(bodies, header.length + 16 * tags.length);
  const directory = tags.flatMap((tag, i) => [
    Buffer.from(tag),
    longs(checksumOf(bodies[i]), offsets[i], tables[tag].length),
  ]);
  const font = Buffer.concat([header, ...directory, ...bodies]);
  longs(FONT_CHECKSUM - checksumOf(font)).copy(font, offsets[tags.indexOf('head')] + HEAD.checksum);
  return font;
}

function glyphsOf({ head, loca, glyf, maxp }) {
  const startOf = (i) =>
    head.readInt16BE(HEAD.longOffsets) ? loca.readUInt32BE(4 * i) : 2 * loca.readUInt16BE(2 * i);
  return times(maxp.readUInt16BE(4), (i) => glyf.subarray(startOf(i), startOf(i + 1)));
}

function shiftBounds(data, { yMin, yMax }, units) {
  for (const at of [yMin, yMax]) data.writeInt16BE(data.readInt16BE(at) + units, at);
}

const coordinateSize = (flag, short, same) => (flag & short ? 1 : flag & same ? 0 : 2);

// Each point is stored relative to the one before, so moving the first moves them all.
function shiftedGlyph(glyph, units) {
  if (glyph.length === 0) return glyph;
  shiftBounds(glyph, GLYPH, units);
  const contours = glyph.readInt16BE(0);
  if (contours <= 0) return padded(glyph);

  const instructionsAt = GLYPH.contourEnds + 2 * contours;
  const flagsAt = instructionsAt + 2 + glyph.readUInt16BE(instructionsAt);
  const flags = [];
  let xAt = flagsAt;
  while (flags.length <= glyph.readUInt16BE(instructionsAt - 2)) {
    const flag = glyph[xAt++];
    flags.push(...times(flag & FLAG.repeats ? 1 + glyph[xAt++] : 1, () => flag & ~FLAG.repeats));
  }
  const yAt = flags.reduce((at, flag) => at + coordinateSize(flag, FLAG.shortX, FLAG.sameX), xAt);
  const size = coordinateSize(flags[0], FLAG.shortY, FLAG.sameY);
  const sign = flags[0] & FLAG.sameY ? 1 : -1;
  const firstY = size === 2 ? glyph.readInt16BE(yAt) : size === 1 ? sign * glyph[yAt] : 0;
  flags[0] &= ~(FLAG.shortY | FLAG.sameY);

  const before = [glyph.subarray(0, flagsAt), Buffer.from(flags), glyph.subarray(xAt, yAt)];
  return padded(Buffer.concat([...before, shorts(firstY + units), glyph.subarray(yAt + size)]));
}

// iOS tells fonts apart by the names inside them: family, style, unique id, full name and PostScript name.
function nameTable(family) {
  const names = Object.entries({ 1: family, 2: 'Regular', 3: family, 4: family, 6: family });
  const texts = names.map(([, name]) => Buffer.from(name, 'utf16le').swap16());
  const offsets = offsetsOf(texts, 0);
  const records = names.map(([id], i) => shorts(3, 1, 0x409, id, texts[i].length, offsets[i]));
  return Buffer.concat([shorts(0, names.length, 6 + 12 * names.length), ...records, ...texts]);
}

/** A copy of a TrueType font, named `family`, whose glyphs are drawn `shift` ems higher. */
export function shiftedFont(font, shift, family) {
  const tables = readTables(font);
  const units = Math.round(shift * tables.head.readUInt16BE(HEAD.unitsPerEm));
  const glyphs = glyphsOf(tables).map((glyph) => shiftedGlyph(glyph, units));
  shiftBounds(tables.head, HEAD, units);
  tables.head.writeInt16BE(1, HEAD.longOffsets);
  const changed = {
    glyf: Buffer.concat(glyphs),
    loca: longs(...offsetsOf(glyphs, 0)),
    name: nameTable(family),
  };
  return writeTables(font.subarray(0, 12), { ...tables, ...changed });
}

/** A copy of a TrueType font whose spaces, the glyphs that advance but draw nothing, are at least `ems` wide. */
export function widelySpacedFont(font, ems) {
  const tables = readTables(font);
  const least = Math.round(ems * tables.head.readUInt16BE(HEAD.unitsPerEm));
  const glyphs = glyphsOf(tables).slice(0, tables.hhea.readUInt16BE(HHEA.advanceCount));
  for (const [i, glyph] of glyphs.entries()) {
    const advance = tables.hmtx.readUInt16BE(4 * i);
    if (glyph.length === 0 && advance > 0) tables.hmtx.writeUInt16BE(Math.max(advance, least), 4 * i);
  }
  return writeTables(font.subarray(0, 12), tables);
}
