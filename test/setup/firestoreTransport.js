// Runs Firestore's WebChannel transport, which resolver.js selects, under Node.

// Transactions use XMLHttpRequest.
globalThis.XMLHttpRequest = require('xhr2');

const {fetch: nodeFetch, setTimeout: nodeSetTimeout} = globalThis;

// The emulator closes a kept-alive connection without notice, and Node's fetch does not retry.
globalThis.fetch = (request, options) => {
  request.headers?.set('Connection', 'close');
  return nodeFetch(request, options);
};

// A closed channel leaves timers running, which would keep the Jest worker alive.
globalThis.setTimeout = (...args) => nodeSetTimeout(...args).unref();
