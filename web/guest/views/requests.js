import { mergeDeviceState } from '../api.js';
import { bindView, createElement, renderNotice } from '../dom.js';
import { bindText, getText } from '../i18n.js';
import { notifyListeners, subscribeToState } from '../store.js';
import { createWriteAction } from '../writeAction.js';

const COUNTDOWN_INTERVAL_MS = 1000;
const STATE_KEYS = {
  new: 'requestNew',
  accepted: 'requestAccepted',
  dismissed: 'requestDismissed',
};

function selectRemainingSec({ requestRetryAtMs }) {
  return Math.max(0, Math.ceil((requestRetryAtMs - Date.now()) / 1000));
}

function formatCountdown(remainingSec) {
  return `${Math.floor(remainingSec / 60)}:${String(remainingSec % 60).padStart(2, '0')}`;
}

function createRateLimitNotice() {
  setInterval(notifyListeners, COUNTDOWN_INTERVAL_MS);
  const timer = createElement('b', { role: 'timer', 'aria-live': 'off' });
  bindView(timer, selectRemainingSec, formatCountdown);
  return bindView(
    createElement('div', { role: 'status' }),
    (state) => selectRemainingSec(state) > 0,
    () => renderNotice('clock', getText('requestRateLimited'), timer),
  );
}

function createRequestForm() {
  const { sendInput, showError, errorView } = createWriteAction('requests', {
    invalidInput: 'invalidText',
    rateLimited: null,
  });
  const songInput = createElement('input', {
    autocomplete: 'off',
    'aria-describedby': errorView.id,
  });
  const nameInput = createElement('input', { autocomplete: 'given-name' });
  const sendButton = bindText(createElement('button', { class: 'button primary' }), 'sendRequest');
  const form = createElement(
    'form',
    { class: 'stack' },
    createElement('label', {}, bindText(createElement('span', {}), 'songLabel'), songInput),
    errorView,
    createElement('label', {}, bindText(createElement('span', {}), 'nameLabel'), nameInput),
    createRateLimitNotice(),
    sendButton,
  );

  subscribeToState((state) => {
    sendButton.disabled = selectRemainingSec(state) > 0;
    if (state.shared.isOpen) {
      songInput.maxLength = state.shared.limits.maxSongLength;
      nameInput.maxLength = state.shared.limits.maxNameLength;
    }
  });

  form.addEventListener('input', () => showError(null));
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    const songText = songInput.value;
    if (!songText.trim()) {
      showError('songRequired');
      songInput.focus();
      return;
    }
    const { data, error } = await sendInput({ songText, guestName: nameInput.value }, sendButton);
    if (data && songInput.value === songText) {
      songInput.value = '';
    } else if (error?.reason === 'rateLimited') {
      mergeDeviceState({ requestRetryAfterSec: error.retryAfterSec });
    }
  });
  return form;
}

function renderRequest({ songText, state }) {
  return createElement(
    'li',
    { class: 'row' },
    createElement('b', { class: 'grow' }, songText),
    createElement('span', { class: `chip ${state}` }, getText(STATE_KEYS[state])),
  );
}

export function createRequestCard() {
  return createElement(
    'section',
    { class: 'card stack' },
    bindText(createElement('h2', { class: 'label' }), 'requestTitle'),
    createRequestForm(),
    bindView(
      createElement('div', { class: 'own-requests', 'aria-live': 'polite' }),
      ({ device }) => device.requests.length > 0 && device.requests,
      (requests) => [
        createElement('h3', { class: 'label' }, getText('ownRequests')),
        createElement('ul', {}, requests.map(renderRequest)),
      ],
    ),
  );
}
