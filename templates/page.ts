import type { Presentation } from '@/domain/documents/document';
import { PAGE_WIDTH_PIXELS } from '@/domain/pageGeometry';
import type { Issuer, Party } from '@/domain/parties/party';
import { findTaxIdName, formatBrazilianTaxId, removeTaxIdLabel } from '@/domain/parties/taxId';
import { formatAddressLine } from '@/i18n/address';

import { html, markAsTrusted, renderImage, type Html, type HtmlValue } from './html';
import type { RenderContext } from './renderContext';
import { buildStylesheet } from './stylesheet';

export function renderPage(title: string, { locale, style }: Presentation, sections: HtmlValue[]): string {
  return String(
    html`<!doctype html>
      <html lang="${locale.language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=${String(PAGE_WIDTH_PIXELS)}" />
          <meta name="format-detection" content="telephone=no, email=no, address=no, date=no" />
          <title>${title}</title>
          ${markAsTrusted(`<style>${buildStylesheet(style)}</style>`)}
        </head>
        <body>
          ${sections}
        </body>
      </html>`,
  );
}

export function renderHeader(issuer: Issuer, heading: HtmlValue, context: RenderContext): Html {
  return html`<header>
    ${renderImage(context.images, issuer.logoPath, 'logo')}
    <div class="issuer">
      <p class="issuer-name">${issuer.name}</p>
      ${renderPartyDetails(issuer, context)}
    </div>
    <div class="heading">${heading}</div>
  </header>`;
}

export function renderPartyDetails(party: Party, context: RenderContext): HtmlValue {
  const contactLine = [party.phone, party.email].filter(Boolean).join(' · ');
  return renderMutedLines([
    formatTaxId(party, context),
    formatAddressLine(party.address, context.locale),
    contactLine,
  ]);
}

export function renderMutedLines(lines: (string | null)[]): HtmlValue {
  return lines.map((line) => line && html`<p class="muted">${line}</p>`);
}

/** Keeps the user's line breaks. */
export function renderMultilineText(text: string): Html {
  return html`<span class="multiline">${text}</span>`;
}

export function formatTaxId({ taxId, address }: Party, { messages }: RenderContext): string {
  if (taxId === '') return '';
  const brazilianText = address.country === 'BR' ? formatBrazilianTaxId(taxId) : null;
  return (
    brazilianText ?? `${findTaxIdName(address.country) ?? messages.foreignTaxId} ${removeTaxIdLabel(taxId)}`
  );
}
