import { bindView, createElement } from '../dom.js';
import { bindText, getOtherLanguage, getText, switchLanguage } from '../i18n.js';
import { subscribeToState } from '../store.js';
import { renderButton, renderIcon } from './parts.js';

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
