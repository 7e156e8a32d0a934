export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 16 };

export const radius = { sm: 12, md: 16, lg: 20, xl: 24, round: 999 };

export const size = { border: 2, target: 44, field: 48, content: 720 };

/** Limits the font scale in headers and toolbars, so that large text leaves height for the content. */
export const maxToolbarFontScale = 1.4;

export const spring = { damping: 15, stiffness: 300, mass: 0.5 };
