import { deviceIdHeader, personalizeHeader } from '@giftshop/contract/http/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { shopperOfToken } from '../modules/account/sessions';
import { staffOfToken, staffTokenPrefix } from '../modules/staff/service';
import type { Caller } from '../shop/caller';
import { invalid, Refusal, unauthorized } from '../shop/refusal';
import type { Shop } from '../shop/shop';
import { admitted } from './callers';

const deviceIdSchema = z.uuid();

async function identify(shop: Shop, { headers }: FastifyRequest): Promise<Caller> {
  if (headers.authorization) {
    const token = headers.authorization.replace(/^Bearer /i, '');
    const caller = await (token.startsWith(staffTokenPrefix) ? staffOfToken : shopperOfToken)(shop, token);
    if (!caller) throw unauthorized('Your sign-in has ended. Sign in again.');
    return caller;
  }
  if (headers[deviceIdHeader] === undefined) return { kind: 'anonymous' };
  const deviceId = deviceIdSchema.safeParse(headers[deviceIdHeader]).data;
  if (!deviceId) throw invalid('badDeviceId', 'X-Device-Id must be a UUID.');
  return {
    kind: 'guest',
    deviceId: deviceId.toLowerCase(),
    personalizeSuggestions: headers[personalizeHeader] !== 'off',
  };
}

/** Every route states who may call it. One that does not stops the server from starting. */
export function enforceAccess(api: FastifyInstance, shop: Shop) {
  api.decorateRequest('caller');
  api.addHook('onRoute', ({ config, method, url }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} has no access rule`);
  });
  api.addHook('onRequest', async (request) => {
    const { access, openToMonitors } = request.routeOptions.config;
    if (!access || access === 'open') return;
    const caller = (request.caller = await identify(shop, request));
    const { kind } = caller;
    const isMonitor = kind === 'staff' && caller.monitor;
    if (isMonitor ? openToMonitors : admitted[access].includes(kind)) return;
    if (kind === 'shopper' || kind === 'staff')
      throw new Refusal(403, 'forbidden', 'This account may not do that.');
    throw unauthorized(
      admitted[access].includes('guest') ? 'Send X-Device-Id, or sign in.' : 'Sign in first.',
    );
  });
}
