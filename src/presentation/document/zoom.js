/** At 1 a sheet is as wide as the preview. */
export const ZOOM = { least: 1, most: 4, step: 1.6 };

export const withinZoomRange = (zoom) => Math.min(ZOOM.most, Math.max(ZOOM.least, zoom));
