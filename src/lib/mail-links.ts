import { parseServerUrl, type ServerPolicy } from './server-url';

/** A link from a sign-in or verification mail. `token` may be sent to `serverUrl` only. */
export interface MailLink {
  token: string;
  serverUrl: string;
}

/** Returns undefined unless the link has one token and one acceptable server address. */
export function parseMailLink(
  { token, server }: Record<string, unknown>,
  policy: ServerPolicy,
): MailLink | undefined {
  if (typeof token !== 'string' || typeof server !== 'string') return undefined;
  const serverUrl = parseServerUrl(server, policy);
  return token && serverUrl ? { token, serverUrl } : undefined;
}
