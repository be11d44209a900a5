import { startPolling } from './api.js';
import { bindView, createElement, renderEmptyState, renderNotice } from './dom.js';
import { detectLanguage, getText, loadLanguage } from './i18n.js';
import { subscribeToState } from './store.js';
import { createPollCard } from './views/poll.js';
import { createRequestCard } from './views/requests.js';
import { createHeader, createNowPlayingCard, createSetlist } from './views/session.js';
import { createTipBar } from './views/tips.js';

await loadLanguage(detectLanguage());

const offlineBanner = bindView(
  createElement('div', { class: 'offline-banner', role: 'status' }),
  ({ isOffline }) => isOffline,
  () => renderNotice('offline', getText('offline')),
);

const closedView = bindView(
  createElement('div', { class: 'closed', 'aria-live': 'polite' }),
  ({ shared }) => !shared.isOpen,
  () => renderEmptyState('lock', getText('closedTitle'), getText('closedHint'), 'h1'),
);

const openView = createElement(
  'div',
  { class: 'columns' },
  createElement('div', { class: 'stack' }, [
    createNowPlayingCard(),
    createPollCard(),
    createRequestCard(),
  ]),
  createSetlist(),
);

const footer = bindView(
  createElement('footer', {}),
  ({ language }) => language,
  (language) => [
    createElement('b', {}, 'Tutti'),
    createElement('a', { href: `/privacy#${language}`, target: '_blank' }, getText('privacy')),
  ],
);

subscribeToState(({ language, shared }) => {
  document.documentElement.lang = language;
  document.title = shared.bandName ?? getText('closedTitle');
  openView.hidden = !shared.isOpen;
});

document.body.replaceChildren(
  createElement('main', {}, offlineBanner, createHeader(), closedView, openView),
  footer,
  createTipBar(),
);
startPolling();
