import { createStandInStore } from '../stand-in-store';

/** With `unreachable`, the device reports a connection but requests fail. */
export type NetworkState = 'online' | 'offline' | 'unreachable';

export const networkStore = createStandInStore<NetworkState>(
  'network',
  'online',
);

/** The panel's API, and files that a phone has in its app bundle. */
const EXEMPT_PATH_PATTERN =
  /^\/(dev-api\/(logins|mail)|assets|_expo|symbolicate)\b|\.bundle$/;

function isBlocked(url: string | URL): boolean {
  const { protocol, pathname } = new URL(url, location.href);
  return (
    networkStore.getState() !== 'online' &&
    protocol.startsWith('http') &&
    !EXEMPT_PATH_PATTERN.test(pathname)
  );
}

/** Makes `fetch` and `XMLHttpRequest` fail with a network error unless `networkStore` is `online`. */
export function interceptRequests(): void {
  const sendFetch = fetch.bind(window);
  window.fetch = (input, init) =>
    isBlocked(input instanceof Request ? input.url : input)
      ? Promise.reject(new TypeError('Failed to fetch'))
      : sendFetch(input, init);

  // A request to a revoked object URL fails inside the browser.
  const revokedUrl = URL.createObjectURL(new Blob());
  URL.revokeObjectURL(revokedUrl);
  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL) {
      super.open(method, isBlocked(url) ? revokedUrl : url);
    }
  };
}
