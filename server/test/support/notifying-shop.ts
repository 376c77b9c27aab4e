import { randomUUID } from 'node:crypto';
import { beforeEach, expect } from 'vitest';
import { queryRows } from '../../src/db/database';
import { startTestShop } from './test-shop';

/** A test shop in which each test starts on the same morning, with no campaign and nobody subscribed. */
export async function startNotifyingShop() {
  const t = await startTestShop();
  const sql = (text, values = []) => queryRows<any>(t.shop.db, text, values);

  /** Wednesday, 10:00 in New York. */
  const morning = '2027-11-10T15:00:00Z';
  const atNewYork = (reading: string) => t.setTime(`${reading}:00-05:00`);

  t.setTime('2030-01-01T00:00:00Z');
  const staff = await t.staff();

  async function reset() {
    t.setTime(morning);
    await t.runJobs();
    await sql('update users set notify_offers = false, notify_new_products = false, notify_promos = false');
    for (const table of ['notifications', 'campaigns', 'promotions']) await sql(`delete from ${table}`);
  }
  beforeEach(reset);

  const choose = (shopper, notifyPrefs) => shopper.patch('/me', { notifyPrefs });
  const inbox = async (shopper) => (await shopper.get('/notifications')).body.items;
  const titles = async (shopper) => (await inbox(shopper)).map(({ title }) => title);
  const scheduled = async (shopper) => (await shopper.post('/notifications/schedule')).body.items;
  const sweep = () => t.runSweeps('plan-digests', 'send-campaigns');
  const draft = (change = {}) => ({ siteId: 'us', title: 'Sale', body: randomUUID(), ...change });
  const audience = async (change) =>
    (await staff.post('/admin/campaigns/preview', draft(change))).body.audience;

  async function subscriber(notifyPrefs: object = { offers: true }, siteId = 'us') {
    const shopper = await t.shopper();
    await shopper.patch('/me', { siteId, notifyPrefs });
    await t.runJobs();
    return shopper;
  }

  async function campaign(change = {}) {
    const { status, body } = await staff.post('/admin/campaigns', draft(change));
    expect(status, body.message).toBe(200);
    await t.runJobs();
    return body;
  }
  return {
    t,
    staff,
    sql,
    morning,
    atNewYork,
    reset,
    choose,
    inbox,
    titles,
    scheduled,
    sweep,
    draft,
    audience,
    subscriber,
    campaign,
  };
}
