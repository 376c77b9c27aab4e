import { addressLines, type Address, type SavedAddress } from '@giftshop/contract/orders/address';
import type { ShippingMethod } from '@giftshop/contract/sites/schemas';
import type { Db } from '../../db/database';
import { invalid, notFound } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { hashToken } from '../../shop/tokens';
import { allSites } from '../sites/service';
import { addressesOf, deleteAddress, trimAddresses, upsertAddress } from './address-repository';

const maxSavedAddresses = 20;

export function requireCountry({ country }: Address, methods: ShippingMethod[]): void {
  const countries = [...new Set(methods.flatMap((method) => method.countries))];
  if (!countries.includes(country)) {
    throw invalid('countryNotServed', `This can be sent to ${countries.join(', ')} only.`, { countries });
  }
}

/** An address that is saved already is brought up to date. Past the limit, the one longest unused goes. */
export async function rememberAddress(shop: Shop, tx: Db, userId: string, address: Address): Promise<string> {
  const fingerprint = hashToken(
    [...addressLines(address), address.country].join('|').toLowerCase().replace(/\s/g, ''),
  );
  const id = await upsertAddress(tx, { userId, fingerprint, address, usedAt: shop.clock.now() });
  await trimAddresses(tx, userId, id, maxSavedAddresses);
  return id;
}

export async function listAddresses(shop: Shop, userId: string): Promise<SavedAddress[]> {
  return (await addressesOf(shop.db, userId)).map(({ id, address }) => ({ id, ...address }));
}

export async function removeAddress(db: Db, userId: string, id: string): Promise<void> {
  if (!(await deleteAddress(db, userId, id))) throw notFound('That address');
}

/** The corrected address takes the old one's place under a new id. Orders keep their own copy of the old one. */
export function replaceAddress(
  shop: Shop,
  userId: string,
  id: string,
  address: Address,
): Promise<SavedAddress> {
  requireCountry(
    address,
    allSites(shop).flatMap((site) => site.shippingMethods),
  );
  return shop.db.transaction(async (tx) => {
    await removeAddress(tx, userId, id);
    return { id: await rememberAddress(shop, tx, userId, address), ...address };
  });
}
