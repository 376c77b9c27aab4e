import type { FastifyRequest } from 'fastify';
import type { Caller } from '../shop/caller';
import type { Shop } from '../shop/shop';

type Rule = 'public' | 'visitor' | 'visitorOrStaff' | 'shopper' | 'staff';

/** `open` reads no credentials at all: health, pictures, signing in, signed callbacks. */
export type Access = Rule | 'open';

export const admitted: Record<Rule, Caller['kind'][]> = {
  public: ['anonymous', 'guest', 'shopper', 'staff'],
  visitor: ['guest', 'shopper'],
  visitorOrStaff: ['guest', 'shopper', 'staff'],
  shopper: ['shopper'],
  staff: ['staff'],
};

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    openToMonitors?: boolean;
  }
  interface FastifyRequest {
    caller: Caller;
  }
}

function narrowTo<Kind extends Caller['kind']>(...kinds: Kind[]) {
  return ({ caller }: Pick<FastifyRequest, 'caller'>) => {
    if (!kinds.includes(caller.kind as Kind)) throw new Error(`The access rule admitted a ${caller.kind}`);
    return caller as Extract<Caller, { kind: Kind }>;
  };
}

export const visitorOf = narrowTo('guest', 'shopper');
export const shopperOf = narrowTo('shopper');
export const staffOf = narrowTo('staff');
export const visitorOrStaffOf = narrowTo('guest', 'shopper', 'staff');

/** The start of an absolute link back to the shop. */
export const originOf = (shop: Shop, request: Pick<FastifyRequest, 'protocol' | 'host'>) =>
  new URL(shop.settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`).origin;
