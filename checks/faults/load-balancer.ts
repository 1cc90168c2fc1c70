import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { unpooledHttpAdapter } from '@dev/http-adapter';
import { LOOPBACK_HOST } from '@dev/scripts/ports';

import type { Instance } from '../support/deployment';

const RESET_PROBABILITY = 0.02;
const MAX_RESET_DELAY_MS = 50;

async function connectToInstance({ options }: Instance): Promise<Socket> {
  const socket = connect({
    host: LOOPBACK_HOST,
    port: Number(options.publicUrl.port),
    noDelay: true,
  });
  await once(socket, 'connect');
  return socket;
}

/** Starts a TCP proxy that alternates between `instances` and resets connections at random. */
export async function startLoadBalancer(instances: [Instance, Instance]) {
  const resetCounts = { truncatedRequest: 0, lostResponse: 0 };
  let connectionCount = 0;

  /** Tries the next instance in turn, and then the other one. */
  function connectUpstream(): Promise<Socket | undefined> {
    const [first, second] = instances;
    const [preferred, other] = connectionCount++ % 2 === 0 ? [first, second] : [second, first];
    return connectToInstance(preferred)
      .catch(() => connectToInstance(other))
      .catch(() => undefined);
  }

  async function forwardConnection(client: Socket) {
    client.on('error', () => client.destroy());
    const upstream = await connectUpstream();
    if (!upstream) {
      client.destroy();
      return;
    }
    client.on('end', () => upstream.destroy());
    upstream.on('error', () => client.destroy()).pipe(client);

    client.on('data', (chunk) => {
      if (Math.random() >= RESET_PROBABILITY) {
        upstream.write(chunk);
        return;
      }
      const isTruncated = Math.random() < 0.5;
      resetCounts[isTruncated ? 'truncatedRequest' : 'lostResponse']++;
      client.resetAndDestroy();
      upstream.write(isTruncated ? chunk.subarray(0, randomInt(chunk.length)) : chunk);
      setTimeout(() => upstream.resetAndDestroy(), randomInt(MAX_RESET_DELAY_MS));
    });
  }

  const listener = createServer({ noDelay: true }, forwardConnection).listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  const serverUrl = `http://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`;
  return { serverUrl, httpAdapter: unpooledHttpAdapter, listener, resetCounts };
}
