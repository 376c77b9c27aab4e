import { hourMs } from '@giftshop/contract/calendar/dates';
import type { StaffSession, StaffSignIn } from '@giftshop/contract/staff/schemas';
import type { StaffMember } from '../../shop/caller';
import { later } from '../../shop/clock';
import { Refusal } from '../../shop/refusal';
import type { ShopData } from '../../shop/shop';
import { hashToken, newToken } from '../../shop/tokens';
import { passwordMatches } from './passwords';
import * as repository from './repository';

export const staffTokenPrefix = 'staff_';
const sessionLifeMs = 12 * hourMs;

export async function openStaffSession(
  shop: ShopData,
  holder: Pick<StaffMember, 'staffId' | 'monitor'>,
  lifeMs: number,
) {
  const token = newToken(staffTokenPrefix);
  const now = shop.clock.now();
  const expiresAt = later(now, lifeMs);
  await repository.insertStaffSession(shop.db, { ...holder, tokenHash: hashToken(token), expiresAt }, now);
  return token;
}

export async function signInStaff(
  shop: ShopData,
  { username, password }: StaffSignIn,
): Promise<StaffSession> {
  const member = await repository.findStaff(shop.db, username);
  if (!(await passwordMatches(password, member?.passwordHash)) || !member) {
    throw new Refusal(401, 'wrongPassword', 'The username or password is wrong.');
  }
  return {
    username,
    token: await openStaffSession(shop, { staffId: member.id, monitor: false }, sessionLifeMs),
  };
}

export const signOutStaff = (shop: ShopData, { staffId }: StaffMember) =>
  repository.deleteConsoleSessions(shop.db, staffId);

export async function staffOfToken(shop: ShopData, token: string): Promise<StaffMember | undefined> {
  const session = await repository.findStaffSession(shop.db, hashToken(token), shop.clock.now());
  return session && { kind: 'staff', ...session };
}
