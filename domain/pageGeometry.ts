/** A4 geometry, shared by the templates and the printers. */
export const PAGE_WIDTH_POINTS = 595;
export const PAGE_HEIGHT_POINTS = 842;
export const PAGE_MARGIN_POINTS = 42;

const CSS_PIXELS_PER_POINT = 4 / 3;
export const PAGE_WIDTH_PIXELS = Math.floor(PAGE_WIDTH_POINTS * CSS_PIXELS_PER_POINT);
export const PAGE_MARGIN_PIXELS = PAGE_MARGIN_POINTS * CSS_PIXELS_PER_POINT;
export const CONTENT_WIDTH_PIXELS = PAGE_WIDTH_PIXELS - 2 * PAGE_MARGIN_PIXELS;

/** For Chromium, which takes margins only from CSS. WebKit would add them to those of its print options. */
export function addPageMarginRule(html: string): string {
  return html.replace('</head>', `<style>@page { margin: ${PAGE_MARGIN_POINTS}pt; }</style></head>`);
}
