const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/**
 * Checks the build setting DATASET_SERVER_URL, and returns the address to compile in: '' if there is none.
 * Only a browser has an origin of its own, on which a path is enough.
 */
export function readServerAddress(setting = '', {isRelease, isBrowser}) {
  const typed = setting.trim();
  if (typed === '' || (isBrowser && /^\/(?!\/)[\w./-]*$/.test(typed))) {
    return typed;
  }
  const url = URL.canParse(typed) ? new URL(typed) : null;
  if (!/^https?:$/.test(url?.protocol) || url.href !== url.origin + url.pathname) {
    throw new Error('DATASET_SERVER_URL must be an address such as https://example.org, with no password or query');
  }
  if (isRelease && url.protocol !== 'https:' && !LOOPBACK.includes(url.hostname)) {
    throw new Error(`DATASET_SERVER_URL must use HTTPS in a release build, which ${typed} does not`);
  }
  return url.href;
}
