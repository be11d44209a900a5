const listeners = [];

let state = {
  language: null,
  messages: null,
  shared: JSON.parse(document.body.dataset.sharedState),
  device: { requests: [], vote: null, latestTip: null },
  requestRetryAtMs: 0,
  isOffline: false,
};

export function getState() {
  return state;
}

export function notifyListeners() {
  listeners.forEach((listener) => listener(state));
}

export function setState(changes) {
  state = { ...state, ...changes };
  notifyListeners();
}

/** Calls `listener` with the state, now and after each change. */
export function subscribeToState(listener) {
  listeners.push(listener);
  listener(state);
}

// localStorage throws where the guest blocks site data; values then last until the page reloads.

export function readStoredValue(key) {
  try {
    return localStorage.getItem(`tutti.${key}`);
  } catch {
    return null;
  }
}

export function writeStoredValue(key, value) {
  try {
    localStorage.setItem(`tutti.${key}`, value);
  } catch (error) {
    console.warn(`key ${key} was not stored`, error);
  }
}
