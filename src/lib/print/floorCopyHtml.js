import { formatBreak, formatSetName } from '../formatting';
import { FLOOR_COPY_METRICS, paginateSet } from './floorCopyPages';
import { appendSegueMark, renderText } from './markup';
import { getPrintableSize } from './printDocument';

const { lineHeight, rowPaddingEm, positionWidthEm, keyWidthEm, noteSizePt } = FLOOR_COPY_METRICS;

export const FLOOR_COPY_CSS = `
body { line-height: ${lineHeight}; overflow-wrap: anywhere; }
h1, p { margin: 0; }
.page + .page { break-before: page; }
header { display: flex; align-items: baseline; gap: 8pt; margin-bottom: 6pt; border-bottom: 2pt solid; }
header > * { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.set-name { max-width: 70%; font-size: 20pt; line-height: 1.35; }
.page-number { flex: none; font-size: 14pt; }
.name { flex: 1; font-size: 12pt; text-align: right; }
.song { display: flex; align-items: baseline; padding: ${rowPaddingEm}em 0; break-inside: avoid; }
.position { width: ${positionWidthEm}em; white-space: nowrap; }
.position small { font-size: 0.6em; }
.texts { flex: 1; }
.title, .key, .footer { font-weight: bold; }
.key { width: ${keyWidthEm}em; text-align: right; white-space: nowrap; }
.note { font-size: ${noteSizePt}pt; font-style: italic; }
.footer { margin-top: 6pt; padding-top: 4pt; border-top: 1pt dashed; font-size: 15pt; text-align: center; }
`;

function renderSong(entry) {
  return `<div class="song">
    <span class="position"><small>${entry.position}</small></span>
    <div class="texts">
      ${renderText('p', 'title', appendSegueMark(entry.song.title, entry))}
      ${renderText('p', 'note', entry.item.note)}
    </div>
    ${renderText('span', 'key', entry.key)}
  </div>`;
}

function renderSetPages(set, { setlist, runningOrder, regionCode, t }) {
  const { entries } = runningOrder;
  const nextEntry = entries[entries.indexOf(set.songEntries.at(-1)) + 1];
  const breakText = nextEntry?.kind === 'break' ? formatBreak(nextEntry, t) : null;
  const { pages, titleSizePt } = paginateSet(set, getPrintableSize(regionCode));

  return pages.map((page, pageIndex) => {
    const pageNumber = pages.length > 1 ? `${pageIndex + 1}/${pages.length}` : null;
    const isLastPage = pageIndex === pages.length - 1;
    return `<section class="page" style="font-size:${titleSizePt}pt">
      <header>
        ${renderText('h1', 'set-name', formatSetName(set, t))}
        ${renderText('span', 'page-number', pageNumber)}
        ${renderText('span', 'name', setlist.name)}
      </header>
      ${renderText('p', 'note', page.note)}
      ${page.songEntries.map(renderSong).join('')}
      ${renderText('p', 'footer', isLastPage ? breakText : t('setlists.print.setContinues'))}
    </section>`;
  });
}

/** Returns each set that has songs on its own pages in large type, styled by FLOOR_COPY_CSS. */
export function renderFloorCopyHtml(options) {
  return options.runningOrder.sets
    .filter((set) => set.songEntries.length > 0)
    .flatMap((set) => renderSetPages(set, options))
    .join('');
}
