// The read-only views of the live session: its header, current song and setlist.
import { bindView, createElement, renderButton, renderEmptyState, renderIcon } from '../dom.js';
import { bindText, getOtherLanguage, getText, switchLanguage } from '../i18n.js';
import { subscribeToState } from '../store.js';

const CONTENT_WITHOUT_SONG = {
  ready: { iconName: 'note', titleKey: 'readyTitle', hintKey: 'readyHint' },
  playing: { iconName: 'speaker', titleKey: 'playingTitle', hintKey: 'playingHint' },
  break: { iconName: 'cup', titleKey: 'breakTitle', hintKey: 'breakHint' },
};

export function createHeader() {
  const languageName = bindText(createElement('span', {}), 'otherLanguage');
  subscribeToState(() => {
    languageName.lang = getOtherLanguage();
  });
  return createElement(
    'header',
    {},
    bindView(
      createElement('p', { class: 'venue' }),
      ({ shared }) => shared.isOpen && [shared.sessionState !== 'ready', shared.venue],
      ([isLive, venue]) => {
        const key = isLive ? 'live' : 'soon';
        return [createElement('span', { class: `label ${key}` }, getText(key)), ' ', venue];
      },
    ),
    renderButton('language', [renderIcon('globe'), languageName], switchLanguage),
    bindView(createElement('h1', {}), ({ shared }) => shared.bandName, String),
  );
}

function renderCurrentSong({ title, artist }) {
  return createElement(
    'div',
    { class: 'now-playing' },
    createElement('p', { class: 'label' }, getText('nowPlaying')),
    createElement('h2', {}, title),
    createElement('p', {}, artist),
  );
}

function renderSessionState({ iconName, titleKey, hintKey }) {
  return createElement(
    'div',
    { class: 'card session-state' },
    renderIcon(iconName),
    createElement('h2', {}, getText(titleKey)),
    createElement('p', { class: 'caption' }, getText(hintKey)),
  );
}

export function createNowPlayingCard() {
  return bindView(
    createElement('section', { 'aria-live': 'polite' }),
    ({ shared }) => shared.isOpen && [shared.sessionState, shared.currentSong],
    ([sessionState, song]) =>
      song ? renderCurrentSong(song) : renderSessionState(CONTENT_WITHOUT_SONG[sessionState]),
  );
}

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
