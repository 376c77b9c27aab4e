import type { Credentials, Session } from '@giftshop/contract/account/sign-in';
import { dayMs } from '@giftshop/contract/calendar/dates';
import type { Shopper } from '../../shop/caller';
import { later } from '../../shop/clock';
import type { Shop } from '../../shop/shop';
import { hashToken, newToken } from '../../shop/tokens';
import { redeemCode } from './codes';
import { upsertUser } from './repository';
import { deleteExpiredSessions, deleteSession, findSession, insertSession } from './session-repository';

const sessionLifeMs = 180 * dayMs;

export async function signIn(shop: Shop, credentials: Credentials): Promise<Session> {
  const { subject, email } =
    shop.signIn.kind === 'standIn'
      ? shop.signIn.identify(credentials.subject)
      : await redeemCode(shop, credentials);
  const now = shop.clock.now();
  const user = await upsertUser(shop.db, { authSubject: subject, email, createdAt: now });
  const token = newToken('shopper_');
  const expiresAt = later(now, sessionLifeMs);
  await insertSession(shop.db, { tokenHash: hashToken(token), userId: user.id, expiresAt });
  return { token, userId: user.id };
}

export async function shopperOfToken(shop: Shop, token: string): Promise<Shopper | undefined> {
  const session = await findSession(shop.db, hashToken(token), shop.clock.now());
  return session && { kind: 'shopper', ...session };
}

export const signOut = (shop: Shop, { sessionId }: Shopper) => deleteSession(shop.db, sessionId);

export const forgetExpiredSessions = (shop: Shop) => deleteExpiredSessions(shop.db, shop.clock.now());
