function packed(widths, room) {
  const groups = [];
  let left = -1;
  widths.forEach((width, column) => {
    if (width > left) {
      groups.push([]);
      left = room;
    }
    groups[groups.length - 1].push(column);
    left -= width;
  });
  return groups;
}

/** Splits columns into the fewest runs that each fit in `room`, as even as they can be. Gives their indices. */
export function columnGroups(widths, room) {
  const fewest = packed(widths, room).length;
  let [tooNarrow, enough] = [0, room];
  while (enough - tooNarrow > 1) {
    const middle = (tooNarrow + enough) / 2;
    if (packed(widths, middle).length > fewest) tooNarrow = middle;
    else enough = middle;
  }
  return packed(widths, enough);
}
