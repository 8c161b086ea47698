import {act} from '@testing-library/react-native';
import {spyOnErrorLog} from './errorLog';

const originalFetch = globalThis.fetch;

export function restoreFetch() {
  globalThis.fetch = originalFetch;
}

/** Answers the next request to the callable `name` with `handler`, which may forward it. */
export function interceptNextCall(
  name: string,
  handler: (
    forwardRequest: () => Promise<Response>,
    input: Record<string, unknown>,
  ) => Promise<Response>,
) {
  globalThis.fetch = (url, options) => {
    if (!String(url).endsWith(`/${name}`)) {
      return originalFetch(url, options);
    }
    globalThis.fetch = originalFetch;
    return handler(() => originalFetch(url, options), JSON.parse(options.body).data);
  };
}

/** The next call gets HTTP 500 and does not reach the function. */
export function failNextCall(name: string) {
  spyOnErrorLog();
  interceptNextCall(name, async () => new Response(null, {status: 500}));
}

/** The next call runs on the server, but its response is lost. */
export function dropNextResponse(name: string) {
  spyOnErrorLog();
  interceptNextCall(name, async forwardRequest => {
    await forwardRequest();
    throw new TypeError('Network request failed');
  });
}

/** Runs the next call to `name` and withholds its response. The returned function fails the call. */
export function withholdNextResponse(name: string) {
  let rejectResponse;
  const response = new Promise<Response>((_, reject) => (rejectResponse = reject));
  interceptNextCall(name, forwardRequest => {
    forwardRequest();
    return response;
  });
  return () => act(async () => rejectResponse(new TypeError('Network request failed')));
}
