export interface ServerPolicy {
  /** Plain HTTP exposes the password and the tokens, so a release build never allows it. */
  allowsPlainHttp: boolean;
}

/** Expo's `URL` does not convert a host to Punycode, so a look-alike name would pass for another. */
const ASCII_HOST_PATTERN = /^[\w.:[\]-]+$/;

/** Reads a server address as a person types it, and defaults to HTTPS. */
export function parseServerUrl(text: string, policy: ServerPolicy): string | undefined {
  const address = text.trim();
  const allowedProtocols = policy.allowsPlainHttp ? ['https:', 'http:'] : ['https:'];
  try {
    const url = new URL(address.includes('://') ? address : `https://${address}`);
    const isAllowed = allowedProtocols.includes(url.protocol) && ASCII_HOST_PATTERN.test(url.host);
    if (!isAllowed || url.username || url.password) return undefined;
    return `${url.origin.toLowerCase()}${url.pathname}`.replace(/\/+$/, '');
  } catch {
    return undefined;
  }
}

export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace('https://', '');
}
