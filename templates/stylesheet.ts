import { CONTENT_WIDTH_PIXELS, PAGE_MARGIN_PIXELS } from '@/domain/pageGeometry';
import type { DocumentStyle, StyleName } from '@/domain/settings';
import { PAPER_COLORS } from '@/theme/colors';

// WebKit scales a page to fit its content, so a fixed body width gives both phones the same layout.
// The printers set the page margins. Nothing that holds text has a fixed height or hidden overflow.
const BASE_CSS = `
@page { size: A4; @bottom-right { content: counter(page) " / " counter(pages); font: 9px sans-serif; color: ${PAPER_COLORS.textMuted}; } }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { color-scheme: only light; background: var(--paper); -webkit-text-size-adjust: none; text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { width: ${CONTENT_WIDTH_PIXELS}px; margin: 0 auto; color: var(--text); font: 12.5px/1.45 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; overflow-wrap: anywhere; }
@media screen { body { padding: ${PAGE_MARGIN_PIXELS}px 0; } }
body > * + * { margin-top: 24px; }
strong { font-weight: 700; }
h2, th { color: var(--accent); font-size: 9.5px; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; }
h2 { margin-bottom: 3px; break-after: avoid; }
.muted { color: var(--muted); font-size: 11.5px; }
.multiline { white-space: pre-wrap; }
.amount { white-space: nowrap; text-align: right; font-variant-numeric: tabular-nums; }

header { display: flex; align-items: flex-start; gap: 16px; }
.logo { max-width: 170px; max-height: 68px; }
.issuer, .client, .payment-text { flex: 1; min-width: 0; }
.issuer-name { margin-bottom: 2px; font-size: 17px; font-weight: 700; line-height: 1.3; }
.heading { flex: none; max-width: 240px; text-align: right; }
h1 { color: var(--accent); font-size: 30px; line-height: 1.1; letter-spacing: -0.01em; }
.number { margin: 4px 0; font-size: 14px; font-weight: 700; }
.stamp { display: inline-block; margin-top: 6px; padding: 1px 9px; border: 1.5px solid; border-radius: 5px; font-size: 11px; font-weight: 700; text-transform: uppercase; }

.summary { display: flex; gap: 24px; padding: 16px 18px; border-radius: 10px; background: var(--tint); break-inside: avoid; }
.client-name { font-size: 14px; font-weight: 700; }
.headline-amount { font-size: 27px; font-weight: 700; line-height: 1.25; }
.statement { font-size: 15px; line-height: 1.7; }

table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 9px 0 9px 22px; text-align: left; vertical-align: top; }
th:first-child, td:first-child { padding-left: 0; }
th { border-bottom: 1px solid var(--accent); white-space: nowrap; }
td { border-bottom: 1px solid var(--rule); }
.dense td { padding-top: 5px; padding-bottom: 5px; }
.items th:first-child { width: 100%; }
.items th:not(:first-child) { min-width: 92px; }
.items .wrapping { width: max-content; max-width: 90px; margin-left: auto; text-align: right; }

.totals { width: fit-content; min-width: 290px; max-width: 100%; margin: 12px 0 0 auto; break-inside: avoid; }
.totals p { display: flex; justify-content: space-between; gap: 24px; padding: 3px 0; }
.totals .total { margin-top: 4px; padding-top: 8px; border-top: 1px solid var(--accent); font-size: 16px; font-weight: 700; }
.totals .total:first-child { margin-top: 0; border-top: none; }

.details { display: flex; flex-wrap: wrap; gap: 14px 44px; padding-top: 16px; border-top: 1px solid var(--rule); }
.payment { display: flex; align-items: center; gap: 14px; padding: 14px 18px; border: 1px solid var(--rule); border-radius: 10px; }
.payment-request { break-inside: avoid; }
.payment svg { flex: none; width: 140px; height: 140px; margin: -6px 0 -6px -10px; shape-rendering: crispEdges; }
.pix-code { margin-top: 8px; }
.pix-code code { display: block; font-family: monospace; white-space: pre; transform-origin: left top; }

.signatures { display: flex; justify-content: center; gap: 0 84px; flex-wrap: wrap; margin-top: 30px; text-align: center; break-inside: avoid; }
.city-and-date { width: 100%; margin-bottom: 12px; }
.signature { width: 260px; }
.signature-area { display: flex; align-items: flex-end; justify-content: center; min-height: 72px; margin-bottom: 6px; padding-bottom: 3px; border-bottom: 1px solid var(--text); }
.signature-image { max-width: 220px; max-height: 66px; }
.legal-notice { text-align: center; font-size: 10px; }

.report-table h3 { font-size: 15px; break-after: avoid; }
.report-table td { min-width: 110px; }
.report-table .amount { width: 130px; }

.photo-row { display: flex; flex-wrap: wrap; gap: 0 16px; break-inside: avoid; }
.photo-row + .photo-row { margin-top: 14px; }
.photo-row h2 { width: 100%; margin-bottom: 8px; }
figure { width: calc(50% - 8px); }
.photo { display: block; width: 100%; height: 250px; margin-bottom: 4px; border-radius: 6px; background: var(--tint); object-fit: contain; }
`;

const STYLE_CSS: Record<StyleName, string> = {
  classic: '',
  modern: `
header { padding: 24px; border-radius: 4px; background: var(--accent); }
header, header h1, header .muted { color: var(--paper); }
.logo { padding: 5px; border-radius: 8px; background: var(--paper); }
.summary { padding: 4px 24px; background: none; }
.headline-amount { color: var(--accent); }
th { border-bottom: none; background: var(--tint); }
th:first-child, td:first-child { padding-left: 24px; }
th:last-child, td:last-child { padding-right: 24px; }
.totals p, .notes, .statement, .details { padding-right: 24px; padding-left: 24px; }
.totals { min-width: 330px; }
.totals .total { padding: 9px 24px; border-top: none; border-radius: 4px; background: var(--accent); color: var(--paper); }
.payment, .photo { border-radius: 4px; }
`,
  minimal: `
h1, .issuer-name, .headline-amount, .statement, .client-name { font-family: Georgia, "Noto Serif", serif; font-weight: 400; }
.issuer-name { font-size: 20px; }
.client-name { font-size: 17px; }
h2, th { color: var(--muted); font-size: 11px; font-weight: 400; letter-spacing: 0; text-transform: none; }
.summary { padding: 18px 0 4px; border-top: 2px solid var(--accent); border-radius: 0; background: none; }
th, .totals .total { border-color: var(--text); }
.payment { padding-right: 0; padding-left: 0; border-width: 1px 0; border-radius: 0; }
.photo { border-radius: 0; background: none; object-position: left bottom; }
`,
};

/** The styles differ only here; the markup is the same. */
export function buildStylesheet({ name, accentColor }: DocumentStyle): string {
  const { paper, text, textMuted, rule } = PAPER_COLORS;
  const tintColor = `${accentColor}14`;
  const variables = `--paper: ${paper}; --text: ${text}; --muted: ${textMuted}; --rule: ${rule}; --accent: ${accentColor}; --tint: ${tintColor};`;
  return `:root { ${variables} }${BASE_CSS}${STYLE_CSS[name]}`;
}
