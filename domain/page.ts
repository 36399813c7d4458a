/** A4 geometry in PostScript points, shared by the templates and the printers. */
export const PAGE_WIDTH_POINTS = 595;
export const PAGE_HEIGHT_POINTS = 842;
export const PAGE_MARGIN_POINTS = 42;

export const CSS_PIXELS_PER_POINT = 4 / 3;
