import { hourMs } from '@giftshop/contract/calendar/dates';
import type { StaffSession, StaffSignIn } from '@giftshop/contract/staff/schemas';
import type { StaffMember } from '../../shop/caller';
import { Refusal } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { hashToken, newToken } from '../../shop/tokens';
import { generatePassword, hashPassword, passwordMatches } from './passwords';
import * as repository from './repository';

export const staffTokenPrefix = 'staff_';
const sessionLifeMs = 12 * hourMs;

/** Answers the generated password, which is kept only as a hash, or undefined if the username is taken. */
export async function addStaff(shop: Shop, username: string): Promise<StaffSignIn | undefined> {
  const password = generatePassword();
  const member = { username, passwordHash: await hashPassword(password), createdAt: shop.clock.now() };
  return (await repository.insertStaff(shop.db, member)) ? { username, password } : undefined;
}

export async function addFirstStaff(shop: Shop): Promise<StaffSignIn | undefined> {
  return (await repository.countStaff(shop.db)) === 0 ? addStaff(shop, 'admin') : undefined;
}

export async function signInStaff(shop: Shop, { username, password }: StaffSignIn): Promise<StaffSession> {
  const member = await repository.findStaff(shop.db, username);
  if (!(await passwordMatches(password, member?.passwordHash)) || !member) {
    throw new Refusal(401, 'wrongPassword', 'The username or password is wrong.');
  }
  const token = newToken(staffTokenPrefix);
  const now = shop.clock.now();
  const expiresAt = new Date(now.getTime() + sessionLifeMs);
  await repository.insertStaffSession(
    shop.db,
    { tokenHash: hashToken(token), staffId: member.id, expiresAt },
    now,
  );
  return { token, username };
}

export const signOutStaff = (shop: Shop, { staffId }: StaffMember) =>
  repository.deleteStaffSessions(shop.db, staffId);

export async function staffOfToken(shop: Shop, token: string): Promise<StaffMember | undefined> {
  const session = await repository.findStaffSession(shop.db, hashToken(token), shop.clock.now());
  return session && { kind: 'staff', ...session };
}
