import { dayMs } from '@giftshop/contract/calendar/dates';
import type { Credentials } from '../../adapters/sign-in';
import type { Shopper } from '../../shop/caller';
import type { Shop } from '../../shop/shop';
import { hashToken, newToken } from '../../shop/tokens';
import { findSession, insertSession, upsertUser } from './repository';

const sessionLifeMs = 180 * dayMs;

export async function signIn(shop: Shop, credentials: Credentials) {
  const { subject, email } = await shop.signIn.verify(credentials);
  const now = shop.clock.now();
  const user = await upsertUser(shop.db, { authSubject: subject, email, createdAt: now });
  const token = newToken('shopper_');
  const expiresAt = new Date(now.getTime() + sessionLifeMs);
  await insertSession(shop.db, { tokenHash: hashToken(token), userId: user.id, expiresAt });
  return { token, userId: user.id };
}

export async function shopperOfToken(shop: Shop, token: string): Promise<Shopper | undefined> {
  const session = await findSession(shop.db, hashToken(token), shop.clock.now());
  return session && { kind: 'shopper', ...session };
}
