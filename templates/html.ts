import { html as createEscapedHtml, raw } from 'hono/html';
import type { HtmlEscapedString } from 'hono/utils/html';

export type Html = HtmlEscapedString;

/** Maps a stored image path to the `src` that prints it. */
export type ImageSources = Map<string, string>;

/** `false`, null and undefined render nothing. */
export type HtmlValue = Html | string | false | null | undefined | HtmlValue[];

/** Escapes every interpolated string. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  // Hono returns a promise only when a value is one, which HtmlValue excludes.
  return createEscapedHtml(strings, ...values) as Html;
}

/** For CSS and SVG that the app generates, never for the user's text. */
export const markAsTrusted = raw;

export function renderImage(
  images: ImageSources,
  path: string | null | undefined,
  className: string,
): HtmlValue {
  const source = path && images.get(path);
  return source && html`<img class="${className}" src="${source}" alt="" />`;
}
