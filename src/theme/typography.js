// Each weight is a family of its own, so styles name a family and never a fontWeight.
export const fonts = {
  display: 'Lexend-ExtraBold',
  heading: 'Lexend-SemiBold',
  regular: 'PlusJakartaSans-Regular',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
};

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const type = {
  display: face(fonts.display, 32, 40),
  title: face(fonts.heading, 19, 25),
  heading: face(fonts.heading, 16, 22),
  button: { ...face(fonts.heading, 16, 21), letterSpacing: 0.3 },
  chip: face(fonts.heading, 14, 18),
  tab: face(fonts.heading, 12, 16),
  field: face(fonts.semibold, 17, 23),
  body: face(fonts.regular, 15, 22),
  strong: face(fonts.semibold, 15, 22),
  caption: face(fonts.regular, 13, 19),
  label: face(fonts.semibold, 13, 19),
  overline: { ...face(fonts.semibold, 12, 16), letterSpacing: 0.7, textTransform: 'uppercase' },
};
