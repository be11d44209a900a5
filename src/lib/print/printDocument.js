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

/** Wraps `bodyHtml` in a page of the paper size of `regionCode`, as `services.printer` takes it. */
export function createPrintDocument({ title, bodyHtml, css, language, regionCode }) {
  const { width, height } = getPaperSize(regionCode);
  const html = `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>
@page { size: ${width}pt ${height}pt; margin: ${MARGIN_PT}pt; }
body { margin: 0; color: #000; background: #fff; font: 11pt/1.35 -apple-system, Roboto, Arial, sans-serif; }
${css}
</style>
</head>
<body>${bodyHtml}</body>
</html>`;
  // iOS takes its margins from this option, and Android from the @page rule.
  const margins = { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT };
  // Without textZoom, Android scales the page's text by the system font size.
  return { html, width, height, margins, textZoom: 100 };
}
