// Runs Firestore's WebChannel transport, which resolver.js selects, under Node.

// Transactions use XMLHttpRequest.
globalThis.XMLHttpRequest = require('xhr2');

const {fetch: nodeFetch, setTimeout: nodeSetTimeout} = globalThis;

// The emulator closes a kept-alive connection without notice, and Node's fetch does not retry.
globalThis.fetch = (request, options) => {
  request.headers?.set('Connection', 'close');
  return nodeFetch(request, options);
};

// Closing a channel starts a timer of this length, which would keep the Jest worker alive.
const WEBCHANNEL_TIMEOUT_MS = 45_000;

globalThis.setTimeout = (callback, delayMs, ...args) => {
  const timer = nodeSetTimeout(callback, delayMs, ...args);
  return delayMs === WEBCHANNEL_TIMEOUT_MS ? timer.unref() : timer;
};
