import { bindView, createElement } from '../dom.js';
import { getText } from '../i18n.js';
import { renderEmptyState, renderIcon } from './parts.js';

function renderSong({ title, artist, isCurrent, isPlayed }, number) {
  const iconName = (isCurrent && 'speaker') || (isPlayed && 'check');
  return createElement(
    'li',
    { class: isPlayed ? 'row muted' : 'row', 'aria-current': isCurrent },
    iconName ? renderIcon(iconName) : createElement('span', { class: 'number' }, String(number)),
    createElement(
      'div',
      { class: 'grow' },
      createElement('b', {}, title),
      createElement('p', { class: 'caption' }, artist),
    ),
    isPlayed && createElement('span', { class: 'sr-only' }, getText('played')),
  );
}

function renderSet({ title }, number) {
  return createElement('li', { class: 'row set' }, title || getText('set', { number }));
}

function renderBreak({ isCurrent }) {
  const attributes = { class: 'row muted', 'aria-current': isCurrent };
  return createElement('li', attributes, renderIcon('cup'), getText('break'));
}

function renderItems(items) {
  const renderers = { song: renderSong, set: renderSet, break: renderBreak };
  const counts = { song: 0, set: 0, break: 0 };
  const rows = items.map((item) => {
    counts[item.kind] += 1;
    return renderers[item.kind](item, counts[item.kind]);
  });
  return counts.song > 0
    ? createElement('ol', {}, rows)
    : renderEmptyState('note', getText('noSongsTitle'), getText('noSongsHint'));
}

export function createSetlist() {
  return bindView(
    createElement('section', { class: 'stack' }),
    ({ shared }) => shared.items,
    (items) => [
      createElement('h2', { class: 'label' }, getText('setlist')),
      createElement('div', { class: 'card setlist' }, renderItems(items)),
    ],
  );
}
