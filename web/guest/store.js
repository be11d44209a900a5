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
