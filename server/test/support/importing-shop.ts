import { findRecords } from '../../src/modules/products/record-repository';
import { startTestShop } from './test-shop';

/** A test shop with ways to import a file and to read what was stored. */
export async function startImportingShop() {
  const t = await startTestShop();
  const staff = await t.staff();

  const linesOf = (body) =>
    body
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
  const post = (file, query = 'site=us') =>
    staff.post(`/admin/import?${query}`, Buffer.from(file), { 'content-type': 'text/csv' });
  const send = async (file, query?) => linesOf((await post(file, query)).body).at(-1).report;
  const stored = async (handle, site = 'us') => (await findRecords(t.shop.db, site, [handle]))[0];
  const listed = async (query) => (await t.anonymous.get(`/products?site=us&${query}`)).body.items;
  return { t, staff, linesOf, post, send, stored, listed };
}
