import { once } from 'node:events';
import websocket from '@fastify/websocket';
import { livePath, signedOutCode } from '@giftshop/contract/notifications/live';
import { liveHelloSchema } from '@giftshop/contract/notifications/schemas';
import type { WebSocket } from 'ws';
import type { Api, Shop } from '../../../shop/shop';
import { shopperOfToken } from '../../account/sessions';
import { openLine } from './hub';

const helloWithinMs = 10_000;
const policyViolation = 1008;

async function tokenFrom(socket: WebSocket): Promise<string | undefined> {
  try {
    const [hello] = await once(socket, 'message', { signal: AbortSignal.timeout(helloWithinMs) });
    return liveHelloSchema.parse(JSON.parse(String(hello))).token;
  } catch {
    return undefined;
  }
}

export async function liveRoutes(api: Api, shop: Shop) {
  await api.register(websocket, {
    options: { maxPayload: 1024 },
    errorHandler(err, socket) {
      shop.log.debug({ err }, 'A live channel failed');
      socket.terminate();
    },
    // A polite close would wait half a minute for each phone that has gone away.
    async preClose() {
      api.websocketServer.clients.forEach((socket) => socket.terminate());
    },
  });

  api.get(livePath, { websocket: true, config: { access: 'open' } }, async (socket) => {
    const token = await tokenFrom(socket);
    if (token === undefined) return socket.close(policyViolation, 'Send {"token": "..."} first');
    const shopper = await shopperOfToken(shop, token);
    return shopper ? openLine(shop, socket, shopper) : socket.close(signedOutCode);
  });
}
