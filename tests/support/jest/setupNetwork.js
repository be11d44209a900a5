// Firestore's browser build sends transactions and counts with XMLHttpRequest.
globalThis.XMLHttpRequest = require('xhr2');

const nodeFetch = globalThis.fetch;

// The emulator closes a connection after a WebChannel response without saying so, and Node would
// fail the next request that reuses it.
globalThis.fetch = function fetchWithoutKeepAlive(input, init) {
  const headers = new Headers(init?.headers ?? input.headers);
  headers.set('Connection', 'close');
  return nodeFetch(input, { ...init, headers });
};
