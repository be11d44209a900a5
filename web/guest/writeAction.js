import { callEndpoint, createRandomId, mergeDeviceState } from './api.js';
import { bindView, createElement } from './dom.js';
import { getText } from './i18n.js';
import { notifyListeners } from './store.js';

const COMMON_ERROR_KEYS = { offline: 'notSent', capacityReached: 'capacityReached' };

/**
 * Returns `sendInput`, which posts to `route`, with the `errorView` that explains a failure.
 * `errorKeys` maps the route's own error reasons to message keys, or to null for no message.
 */
export function createWriteAction(route, errorKeys) {
  let isSending = false;
  let errorMessage = null;
  // Resending the same input reuses its key, so a lost response cannot cause a duplicate.
  const idempotencyKeys = new Map();

  function showError(key, values) {
    errorMessage = key && { key, values };
    notifyListeners();
  }

  async function sendInput(input, button) {
    if (isSending) {
      return {};
    }
    const inputJson = JSON.stringify(input);
    const idempotencyKey = idempotencyKeys.get(inputJson) ?? createRandomId();
    idempotencyKeys.set(inputJson, idempotencyKey);
    showError(null);
    isSending = true;
    button.setAttribute('aria-busy', 'true');
    const { data, error } = await callEndpoint(route, { ...input, idempotencyKey });
    button.removeAttribute('aria-busy');
    isSending = false;

    if (data) {
      idempotencyKeys.clear();
      mergeDeviceState(data);
    } else {
      const { [error.reason]: key = 'sendFailed' } = { ...COMMON_ERROR_KEYS, ...errorKeys };
      showError(key, { minutes: Math.ceil(error.retryAfterSec / 60) });
    }
    return { data, error };
  }

  const errorView = bindView(
    createElement('p', { class: 'error', role: 'alert', id: `${route}-error` }),
    () => errorMessage,
    ({ key, values }) => getText(key, values),
  );
  return { sendInput, showError, errorView };
}
