import {
  addStaff,
  issueMonitorToken,
  removeStaff,
  resetPassword,
  staffAccounts,
} from '../modules/staff/accounts';
import type { ShopData } from '../shop/shop';
import { withShop } from './with-shop';

const passwordLine = ({ username, password }: { username: string; password: string }) =>
  `Shown only now: username ${username}, password ${password}`;

const actions = {
  list: async (shop: ShopData) => (await staffAccounts(shop)).map(({ username }) => username).join('\n'),
  add: async (shop: ShopData, username: string) => passwordLine(await addStaff(shop, username)),
  reset: async (shop: ShopData, username: string) => passwordLine(await resetPassword(shop, username)),
  remove: (shop: ShopData, username: string) =>
    removeStaff(shop, username).then(() => `Removed ${username}.`),
  'metrics-token': issueMonitorToken,
};

export const runStaff = (action: keyof typeof actions, username = '') =>
  withShop(async (shop) => console.log(await actions[action](shop, username)));
