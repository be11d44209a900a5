import escapeHtml from 'escape-html';

/** Sizes in PostScript points. */
const A4_SIZE = { width: 595, height: 842 };
const LETTER_SIZE = { width: 612, height: 792 };
const MARGIN_PT = 40;
const LETTER_REGION_CODES = [
  'US',
  'CA',
  'MX',
  'CL',
  'CO',
  'CR',
  'GT',
  'PA',
  'PH',
  'PR',
  'SV',
  'VE',
];

function getPaperSize(regionCode) {
  return LETTER_REGION_CODES.includes(regionCode) ? LETTER_SIZE : A4_SIZE;
}

/** Returns the `{ width, height }` in points between the margins of a page in `regionCode`. */
export function getPrintableSize(regionCode) {
  const { width, height } = getPaperSize(regionCode);
  return { width: width - 2 * MARGIN_PT, height: height - 2 * MARGIN_PT };
}

/**
 * Android takes its margins from the @page rule. iOS takes them from the `margins` option and would
 * subtract the rule's as well, so the rule that only iOS matches removes them. iOS also fits fewer
 * CSS points on a line, unless the body has a width, which it then scales to the paper.
 */
function createPageCss(regionCode) {
  const { width, height } = getPaperSize(regionCode);
  return `@page { size: ${width}pt ${height}pt; margin: ${MARGIN_PT}pt; }
@supports (-webkit-touch-callout: none) { @page { margin: 0; } }
body { width: ${getPrintableSize(regionCode).width}pt; margin: 0; -webkit-text-size-adjust: 100%; }`;
}

/** Wraps `bodyHtml` in a page of the paper size of `regionCode`, as `services.printer` takes it. */
export function createPrintDocument({ title, bodyHtml, css, language, regionCode }) {
  const { width, height } = getPaperSize(regionCode);
  const html = `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>
${createPageCss(regionCode)}
body { color: #000; background: #fff; font: 11pt/1.35 -apple-system, Roboto, Arial, sans-serif; }
${css}
</style>
</head>
<body>${bodyHtml}</body>
</html>`;
  const margins = { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT };
  // Without textZoom, Android scales the page's text by the system font size.
  return { html, width, height, margins, textZoom: 100 };
}
