/** An SMTP server that keeps the source of each message, and can reject it as a spam filter does. */

import { EventEmitter, once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { createInterface } from 'node:readline';

const DELIVERY_TIMEOUT_MS = 60_000;

export interface SmtpServer {
  port: number;
  /** The source of each message so far, with quoted-printable escapes decoded. */
  messages: string[];
  /** Makes the server answer each later message with a 554 reply that quotes its text. */
  rejectMessages: () => void;
  /** Returns the token of the first link to `route` that was mailed to `recipient`. */
  waitForToken: (recipient: string, route: 'magic-link' | 'verify-email') => Promise<string>;
  close: () => void;
}

function decodeQuotedPrintable(source: string): string {
  return source
    .replaceAll('=\n', '')
    .replace(/=([\dA-F]{2})/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}

/** `receiveMessage` returns the reply to a message. */
function serveConnection(socket: Socket, receiveMessage: (source: string) => string) {
  const sendReply = (reply: string) => socket.write(`${reply}\r\n`);
  let messageLines: string[] | undefined;
  sendReply('220 localhost');
  createInterface({ input: socket, crlfDelay: Infinity })
    .on('error', () => socket.destroy())
    .on('line', (line) => {
      if (!messageLines && line.startsWith('EHLO')) {
        sendReply('250-localhost\r\n250-8BITMIME\r\n250 SMTPUTF8');
      } else if (!messageLines) {
        if (line === 'DATA') messageLines = [];
        sendReply(messageLines ? '354 Start mail input' : '250 OK');
      } else if (line === '.') {
        sendReply(receiveMessage(decodeQuotedPrintable(messageLines.join('\n'))));
        messageLines = undefined;
      } else {
        messageLines.push(line);
      }
    });
}

export async function startSmtpServer(host: string): Promise<SmtpServer> {
  const messages: string[] = [];
  const events = new EventEmitter();
  let isRejecting = false;

  function receiveMessage(source: string) {
    messages.push(source);
    events.emit('message');
    return isRejecting ? `554 Blocked: ${source.replaceAll('\n', ' ').slice(-490)}` : '250 OK';
  }

  async function waitForToken(recipient: string, route: string) {
    const signal = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
    for (;;) {
      const message = messages.find((text) => text.includes(recipient) && text.includes(route));
      const token = message?.match(/#token=([\w-]+)/)?.[1];
      if (token) return token;
      await once(events, 'message', { signal });
    }
  }

  const server = createServer((socket) => serveConnection(socket, receiveMessage));
  await once(server.listen(0, host), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    messages,
    rejectMessages: () => (isRejecting = true),
    waitForToken,
    close: () => server.close(),
  };
}
