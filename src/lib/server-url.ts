/**
 * Reads a server address as a person types it, and defaults to HTTPS. Plain HTTP would expose the
 * password and tokens, so only a development build accepts it, or a server on this device.
 */
export function parseServerUrl(text: string, allowsPlainHttp = __DEV__): string | undefined {
  const address = text.trim();
  try {
    const url = new URL(address.includes('://') ? address : `https://${address}`);
    const isLoopback = ['localhost', '127.0.0.1'].includes(url.hostname);
    const isAllowedHttp = url.protocol === 'http:' && (allowsPlainHttp || isLoopback);
    if (url.username || !(url.protocol === 'https:' || isAllowedHttp)) return undefined;
    return `${url.origin}${url.pathname}`.replace(/\/+$/, '');
  } catch {
    return undefined;
  }
}

export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace('https://', '');
}
