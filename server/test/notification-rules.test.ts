import { dayMs, hourMs } from '@giftshop/contract/calendar/dates';
import { siteDate, siteHour } from '@giftshop/contract/calendar/site-time';
import { consentWording } from '@giftshop/contract/notifications/consent';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sendCampaign } from '../src/modules/notifications/campaigns/sending';
import { addProduct, addPromotion } from './support/fixtures';
import { addToCart, makeOrder } from './support/orders';
import { startNotifyingShop } from './support/notifying-shop';

const {
  t,
  staff,
  sql,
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
} = await startNotifyingShop();

describe('consent', () => {
  test('marketing starts off, and each choice is recorded with its time and wording', async () => {
    const shopper = await t.shopper();
    await campaign();
    expect((await shopper.get('/notifications')).body).toEqual({
      items: [],
      nextCursor: null,
      unread: 0,
      notifyPrefs: { offers: false, newProducts: false, promos: false, orderUpdates: true },
    });
    await shopper.patch('/me', { siteId: 'de', notifyPrefs: { offers: true, promos: false } });
    t.advance(hourMs);
    await choose(shopper, { offers: true });
    expect((await shopper.get('/notifications/settings')).body.consents).toEqual([
      {
        kind: 'offers',
        granted: true,
        wording: `Angebote: ${consentWording.de.offers.hint}`,
        at: '2027-11-10T15:00:00.000Z',
      },
    ]);
  });

  test('an offer queued for 09:00 is neither sent nor shown if Offers goes off at 08:59; order updates go on', async () => {
    const [leaver, stayer] = [await subscriber(), await subscriber()];
    await campaign({ sendAt: '2027-11-11T09:00' });
    expect(await scheduled(leaver)).toHaveLength(1);
    atNewYork('2027-11-11T08:59');
    await choose(leaver, { offers: false });
    expect(await scheduled(leaver)).toEqual([]);
    atNewYork('2027-11-11T09:00');
    await sweep();
    const { order } = await makeOrder(t, { shopper: leaver });
    await t.runJobs();
    expect(await titles(leaver)).toEqual([`Order ${order.number} is confirmed`]);
    expect(await titles(stayer)).toEqual(['Sale']);
  });

  test('switching Offers on brings the live exclusive offer and its price, once', async () => {
    const product = await addProduct(t.shop, { variants: [{ imageUrls: ['/stocking.jpg'] }] });
    const promotion = await addPromotion(t.shop, [product.id], {
      name: 'Insider',
      audience: 'offers',
      percentOff: 25,
    });
    const [member, other] = [await subscriber(), await subscriber({ newProducts: true })];
    const price = async (shopper) =>
      (await shopper.get(`/products/${product.id}`)).body.variants[0].salePrice;
    expect([await price(member), await price(other)]).toEqual([3750, 5000]);
    expect(await inbox(other)).toEqual([]);

    t.advance(dayMs);
    await choose(member, { offers: false });
    await choose(member, { offers: true });
    await campaign({ promotionId: promotion.id });
    expect(await inbox(member)).toMatchObject([
      {
        reason: 'exclusiveOffer',
        title: 'Insider',
        body: '25% off selected gifts until November 17, only with Offers on.',
        link: `/search?promotionId=${promotion.id}`,
        imageUrl: '/stocking.jpg',
      },
    ]);
    await staff.post(`/admin/promotions/${promotion.id}/end`);
    expect(await inbox(member)).toMatchObject([{ endsAt: t.shop.clock.now().toISOString() }]);
  });

  test('a client that names no site hears from the site of its cart', async () => {
    const shopper = await t.shopper();
    await addToCart(shopper, (await addProduct(t.shop, { siteId: 'gb' })).variantId, { siteId: 'gb' });
    await choose(shopper, { offers: true });
    await campaign({ title: 'US' });
    await campaign({ title: 'GB', siteId: 'gb' });
    expect(await titles(shopper)).toEqual(['GB']);
  });
});

describe('restraint', () => {
  test('quiet hours run from 21:00 to 08:00 on the site’s clock', async () => {
    const shopper = await subscriber();
    atNewYork('2027-11-10T21:00');
    expect((await campaign()).sendAt).toBe('2027-11-11T13:00:00.000Z');
    atNewYork('2027-11-11T07:59');
    await sweep();
    expect(await inbox(shopper)).toEqual([]);
    atNewYork('2027-11-11T08:00');
    await sweep();
    expect(await titles(shopper)).toEqual(['Sale']);
  });

  test('one a day and three in seven days; what had to wait comes later', async () => {
    const shopper = await subscriber();
    const counts = [];
    for (let day = 0; day < 9; day++) {
      await campaign();
      await campaign();
      await sweep();
      counts.push((await inbox(shopper)).length);
      t.advance(dayMs);
    }
    expect(counts).toEqual([1, 2, 3, 3, 3, 3, 3, 4, 5]);
  });

  test('a muted occasion is left out, and staff see who is not reached and why', async () => {
    const [muting, told] = [await subscriber(), await subscriber()];
    expect((await muting.put('/notifications/muted/mothersDay')).body.mutedOccasions).toEqual(['mothersDay']);
    const words = { occasion: 'mothersDay', body: 'For Mom' };
    await campaign(words);
    expect([await titles(muting), await titles(told)]).toEqual([[], ['Sale']]);
    expect(await audience(words)).toEqual({ reachable: 0, capped: 0, told: 1, muted: 1 });
    expect(await audience({})).toEqual({ reachable: 1, capped: 1, told: 0, muted: 0 });
    expect((await muting.delete('/notifications/muted/mothersDay')).body.mutedOccasions).toEqual([]);
  });

  test('a phone is given at most 24 hours, counted against the cap and shown once', async () => {
    const shopper = await subscriber();
    await campaign({ title: 'Far', sendAt: '2027-11-11T10:01' });
    await campaign({ title: 'Near', sendAt: '2027-11-10T18:00' });
    const items = await scheduled(shopper);
    expect(items).toMatchObject([{ title: 'Near', sentAt: '2027-11-10T23:00:00.000Z' }]);
    await campaign({ title: 'Now' });
    expect(await inbox(shopper)).toEqual([]);
    atNewYork('2027-11-10T18:00');
    await sweep();
    expect(await inbox(shopper)).toEqual(items);
  });

  test('what a phone has scheduled goes with its campaign, its promotion or the shopper’s site', async () => {
    const shopper = await subscriber();
    const promotion = await addPromotion(t.shop, [(await addProduct(t.shop)).id]);
    const endings = [
      [{}, ({ id }) => staff.post(`/admin/campaigns/${id}/cancel`)],
      [{ promotionId: promotion.id }, () => staff.post(`/admin/promotions/${promotion.id}/end`).then(sweep)],
      [{}, () => shopper.patch('/me', { siteId: 'gb' })],
    ] as const;
    for (const [change, end] of endings) {
      const planned = await campaign({ sendAt: '2027-11-10T18:00', ...change });
      expect(await scheduled(shopper)).toHaveLength(1);
      await end(planned);
      expect(await scheduled(shopper)).toEqual([]);
    }
    atNewYork('2027-11-10T18:00');
    await sweep();
    expect(await inbox(shopper)).toEqual([]);
  });

  test('senders that race over several batches lose and double nothing', async () => {
    await sql(
      `insert into users (auth_subject, email, site_id, notify_offers, created_at)
       select 'crowd' || n, 'crowd@example.com', 'us', true, now() from generate_series(1, 2100) n`,
    );
    const ids = [];
    for (const title of ['One', 'Two'])
      ids.push((await staff.post('/admin/campaigns', draft({ title }))).body.id);
    await Promise.all([...ids, ...ids].map((campaignId) => sendCampaign(t.shop, { campaignId })));
    const counts = await sql(
      'select count(*)::int as sent, count(distinct user_id)::int as reached from notifications',
    );
    expect(counts).toEqual([{ sent: 2100, reached: 2100 }]);
    await sql(`update users set notify_offers = false, site_id = 'au' where email = 'crowd@example.com'`);
  });

  test('no run of switches, campaigns and clock moves sends without consent, at night, over the cap or twice', async () => {
    const kinds = ['offers', 'newProducts', 'promos'];
    const zone = 'America/New_York';
    const product = await addProduct(t.shop);
    const shoppers = [await subscriber({}), await subscriber({})];
    for (const shopper of shoppers) await shopper.put(`/wishlist/${product.id}`, {});
    const who = fc.nat(1);
    const step = fc.oneof(
      {
        weight: 3,
        arbitrary: fc.record({
          do: fc.constant('switch'),
          who,
          kind: fc.constantFrom(...kinds),
          on: fc.boolean(),
        }),
      },
      {
        weight: 4,
        arbitrary: fc.record({
          do: fc.constant('campaign'),
          kind: fc.constantFrom('offers', 'newProducts'),
          words: fc.nat(7),
          inHours: fc.constantFrom(0, 0, 3, 11, 22),
        }),
      },
      {
        weight: 5,
        arbitrary: fc.record({
          do: fc.constant('wait'),
          minutes: fc.constantFrom(1, 59, 300, 660, 1440, 1500),
        }),
      },
      { weight: 2, arbitrary: fc.record({ do: fc.constant('schedule'), who }) },
      {
        weight: 1,
        arbitrary: fc.record({
          do: fc.constant('promotion'),
          audience: fc.constantFrom('offers', 'everyone'),
        }),
      },
    );
    let [sends, fullWeeks] = [0, 0];

    const property = fc.asyncProperty(
      fc.array(step, { minLength: 40, maxLength: 40 }),
      async (steps: any[]) => {
        await reset();
        const prefs = shoppers.map(() => ({ offers: true, newProducts: true, promos: true }));
        const seen = shoppers.map(() => new Map());
        for (const shopper of shoppers) await choose(shopper, prefs[0]);
        for (const [index, it] of steps.entries()) {
          if (it.do === 'switch')
            await choose(shoppers[it.who], { [it.kind]: (prefs[it.who][it.kind] = it.on) });
          if (it.do === 'schedule') await scheduled(shoppers[it.who]);
          if (it.do === 'promotion')
            await addPromotion(t.shop, [product.id], { name: `Promotion ${index}`, audience: it.audience });
          if (it.do === 'campaign') {
            const at = new Date(t.shop.clock.now().getTime() + (it.inHours - 5) * hourMs);
            await campaign({
              kind: it.kind,
              body: `Words ${it.words}`,
              sendAt: at.toISOString().slice(0, 16),
            });
          }
          if (it.do === 'wait') t.advance(it.minutes * 60_000);
          await (it.do === 'wait' ? sweep() : t.runJobs());
          for (const [who, shopper] of shoppers.entries()) {
            for (const item of await inbox(shopper)) {
              if (!seen[who].has(item.id)) expect(prefs[who][item.kind], 'consent').toBe(true);
              seen[who].set(item.id, item);
            }
          }
        }
        for (const items of seen.map((byId) => [...byId.values()])) {
          const days = items.map(({ sentAt }) => Date.parse(siteDate(new Date(sentAt), zone)));
          const busiestWeek = Math.max(
            0,
            ...days.map((from) => days.filter((day) => day >= from && day < from + 7 * dayMs).length),
          );
          expect(
            items
              .map(({ sentAt }) => siteHour(new Date(sentAt), zone))
              .filter((hour) => hour < 8 || hour >= 21),
          ).toEqual([]);
          expect(new Set(days).size, 'one a day').toBe(items.length);
          expect(busiestWeek).toBeLessThanOrEqual(3);
          expect(new Set(items.map(({ title, body, endsAt }) => title + body + endsAt)).size, 'twice').toBe(
            items.length,
          );
          sends += items.length;
          fullWeeks += Number(busiestWeek === 3);
        }
      },
    );
    await fc.assert(property, {
      seed: 2412,
      numRuns: Number(process.env.PROPERTY_RUNS ?? 5),
      endOnFailure: true,
    });
    // A shop that sent nothing would keep every rule.
    expect(sends).toBeGreaterThan(20);
    expect(fullWeeks).toBeGreaterThan(3);
  }, 600_000);
});
