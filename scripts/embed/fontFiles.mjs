export const inlineSource = (font, format) =>
  `src:url(data:font/${format};base64,${font.toString('base64')}) format("${format}")`;

/** Every character in the given `[first, last]` ranges of code points. */
export const charactersIn = (...ranges) =>
  String.fromCodePoint(
    ...ranges.flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, i) => first + i)),
  );
