/** The printed journal's style sheet. It uses the phone's own fonts, so it loads nothing. */
import { LIGHT_PALETTE as colors } from '@/constants/colors';

import type { Html } from './html';

const SERIF = `Georgia, 'Noto Serif', serif`;
const SANS_SERIF = `-apple-system, Roboto, 'Noto Sans', 'Helvetica Neue', Arial, sans-serif`;

// The page margin must equal the one that `exportFiles.printPdf` passes to iOS.
export const STYLE_SHEET: Html = {
  markup: `
@page {
  margin: 48pt;
  @bottom-center { content: counter(page); font: 8pt ${SANS_SERIF}; color: ${colors.textSecondary}; }
}
* { margin: 0; box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: none; }
body { font: 10pt/1.45 ${SANS_SERIF}; color: ${colors.text}; }
h1, h2 { font-family: ${SERIF}; font-weight: 600; line-height: 1.2; }
h1 { margin: 18pt 0 4pt; font-size: 30pt; }
h2 { font-size: 18pt; }
h3 { float: left; width: 46pt; padding-top: 3pt; font-size: 10pt; }
svg { width: 15pt; height: 15pt; margin-right: 3pt; vertical-align: -3.5pt; }
.cover { padding: 22pt; border-radius: 14pt; background: ${colors.background}; }
.cover svg { width: 22pt; height: 22pt; vertical-align: -6pt; }
.cover .secondary { margin-top: 12pt; }
.wordmark { font: 600 13pt ${SERIF}; }
.secondary { font-size: 8.5pt; font-weight: normal; color: ${colors.textSecondary}; }
.month { margin-top: 26pt; }
.month header { padding-bottom: 8pt; break-inside: avoid; break-after: avoid; }
.bar { display: flex; gap: 2pt; margin: 8pt 0 6pt; }
.bar span { height: 7pt; border-radius: 3.5pt; }
.share { margin-right: 12pt; font-size: 8.5pt; white-space: nowrap; }
.day { clear: left; padding: 4pt 0; border-top: 0.5pt solid ${colors.border}; }
article { margin-left: 50pt; }
article > p:first-of-type { break-after: avoid; }
.unbroken { break-inside: avoid; }
.check-in { padding: 3pt 0; break-inside: avoid; }
.time { float: right; line-height: 14.5pt; }
.thought-log { margin-top: 3pt; margin-bottom: 5pt; padding: 9pt 11pt; border-radius: 9pt; background: ${colors.background}; }
.flag { margin-left: 6pt; padding: 2pt 6pt; border-radius: 8pt; font-size: 8pt; color: ${colors.primary}; background: ${colors.primaryContainer}; }
.field { margin-top: 5pt; }
dt { float: left; width: 100pt; padding: 1.5pt 6pt 0 0; }
dd { margin-left: 100pt; }
.field::after { content: ''; display: block; clear: left; }
.rating { margin-right: 10pt; white-space: nowrap; }
.text { white-space: pre-wrap; overflow-wrap: anywhere; }
`,
};
