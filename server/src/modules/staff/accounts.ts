import { dayMs } from '@giftshop/contract/calendar/dates';
import { usernameSchema, type StaffSignIn } from '@giftshop/contract/staff/schemas';
import { conflict, invalid, notFound } from '../../shop/refusal';
import type { ShopData } from '../../shop/shop';
import { generatePassword, hashPassword } from './passwords';
import * as repository from './repository';
import { openStaffSession } from './service';

const monitorTokenLifeMs = 400 * dayMs;

async function memberNamed(shop: ShopData, username: string) {
  const member = await repository.findStaff(shop.db, username.toLowerCase());
  if (!member) throw notFound(`The staff account "${username}"`);
  return member;
}

async function tryToAdd(shop: ShopData, username: string): Promise<StaffSignIn | undefined> {
  const password = generatePassword();
  const member = { username, passwordHash: await hashPassword(password), createdAt: shop.clock.now() };
  return (await repository.insertStaff(shop.db, member)) ? { username, password } : undefined;
}

export const staffAccounts = async (shop: ShopData) =>
  (await repository.listStaff(shop.db)).map(({ username, createdAt }) => ({
    username,
    createdAt: createdAt.toISOString(),
  }));

/** Answers the generated password, which is kept only as a hash. */
export async function addStaff(shop: ShopData, username: string): Promise<StaffSignIn> {
  const { data, error } = usernameSchema.safeParse(username);
  if (error) throw invalid('invalid', error.issues.map(({ message }) => message).join());
  const added = await tryToAdd(shop, data);
  if (!added) throw conflict('usernameTaken', `There is a staff account "${data}" already.`);
  return added;
}

export async function addFirstStaff(shop: ShopData): Promise<StaffSignIn | undefined> {
  return (await staffAccounts(shop)).length === 0 ? tryToAdd(shop, 'admin') : undefined;
}

/** Also ends the account's sign-ins and its metrics tokens. */
export async function resetPassword(shop: ShopData, username: string): Promise<StaffSignIn> {
  const member = await memberNamed(shop, username);
  const password = generatePassword();
  const passwordHash = await hashPassword(password);
  await shop.db.transaction((tx) => repository.replacePassword(tx, member.id, passwordHash));
  return { username: member.username, password };
}

export async function removeStaff(shop: ShopData, username: string): Promise<void> {
  const { id } = await memberNamed(shop, username);
  await shop.db.transaction(async (tx) => {
    if ((await repository.lockAllStaff(tx)).length === 1)
      throw conflict('lastStaff', 'The last staff account cannot be removed.');
    await repository.deleteStaff(tx, id);
  });
}

/** A long-lived token that opens the metrics and nothing else. */
export const issueMonitorToken = async (shop: ShopData, username: string) =>
  openStaffSession(
    shop,
    { staffId: (await memberNamed(shop, username)).id, monitor: true },
    monitorTokenLifeMs,
  );
