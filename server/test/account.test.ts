import { dayMs, hourMs, minuteMs } from '@giftshop/contract/calendar/dates';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { connectionOf, smtpSignIn } from '../src/adapters/smtp-sign-in';
import { standInSignIn } from '../src/adapters/stand-in-sign-in';
import { createLog } from '../src/config/log';
import { queryRows } from '../src/db/database';
import { products } from '../src/modules/catalog/tables';
import { wishlistItems } from '../src/modules/wishlist/tables';
import { tablesHolding } from './support/database-text';
import { addProduct, addPromotion } from './support/fixtures';
import { startMailServer } from './support/mail-server';
import { startTestShop } from './support/test-shop';

const logged: string[] = [];
const t = await startTestShop({ log: createLog('error', { write: (line) => logged.push(line) }) });

const eventsOf = ({ userId }) =>
  queryRows(t.shop.db, 'select kind from interaction_events where user_id = $1', [userId]);

describe('sign-in by emailed code', async () => {
  const mail = await startMailServer();
  beforeAll(() => void (t.shop.signIn = smtpSignIn(mail.settings)));
  afterAll(async () => {
    t.shop.signIn = standInSignIn;
    await mail.close();
  });

  async function askForCode(email: string, language?: string) {
    const { body } = await t.anonymous.post('/auth/code', { email, language });
    return { email, challenge: body.challenge, code: mail.inbox.at(-1)!.code };
  }
  const redeem = (credentials) => t.anonymous.post('/auth/session', credentials);
  const wrong = (code: string) => String((Number(code[0]) + 1) % 10) + code.slice(1);

  test('an address however typed and a code however pasted open the same account, once', async () => {
    expect((await t.anonymous.get('/auth/method')).body).toEqual({ kind: 'emailCode' });
    const first = await askForCode(" Mia.O'Hara@Example.com ");
    expect(mail.inbox.at(-1)!.to).toEqual(["mia.o'hara@example.com"]);
    const answers = await Promise.all([redeem(first), redeem(first)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);

    const again = await askForCode("mia.o'hara@example.com");
    const { body } = await redeem({ ...again, code: ` ${again.code.slice(0, 4)} ${again.code.slice(4)}\n` });
    expect(body.userId).toBe(answers.find(({ status }) => status === 200)!.body.userId);
    const me = await t.anonymous.get('/me', undefined, { authorization: `Bearer ${body.token}` });
    expect(me.body.email).toBe("mia.o'hara@example.com");
    expect(await tablesHolding(t.shop, [body.token, again.challenge, again.code])).toEqual([]);
  });

  test('asking for a code makes no account and stores no address', async () => {
    await askForCode('stranger@example.com');
    expect(await tablesHolding(t.shop, ['stranger@'])).toEqual([]);
  });

  test('the stand-in’s credentials open nothing', async () => {
    expect((await redeem({})).body.code).toBe('codeNeeded');
    expect((await redeem({ subject: 'email:mia@example.com' })).body.code).toBe('codeNeeded');
  });

  test('a code is good only for its address and the phone that asked', async () => {
    const [own, other] = [await askForCode('own@example.com'), await askForCode('other@example.com')];
    expect((await redeem({ ...own, email: other.email })).body.code).toBe('wrongCode');
    expect((await redeem({ ...own, challenge: other.challenge })).body.code).toBe('wrongCode');
    expect((await redeem(own)).status).toBe(200);
  });

  test('five wrong tries, or ten minutes, end a code', async () => {
    const guessed = await askForCode('guessed@example.com');
    const tries = await Promise.all(
      Array.from({ length: 7 }, () => redeem({ ...guessed, code: wrong(guessed.code) })),
    );
    expect(tries.filter(({ body }) => body.code === 'wrongCode')).toHaveLength(4);
    expect((await redeem(guessed)).body.code).toBe('codeExpired');

    const slow = await askForCode('slow@example.com');
    t.advance(10 * minuteMs);
    expect((await redeem(slow)).body.code).toBe('codeExpired');
  });

  test('an address gets five codes an hour, and they are forgotten after it', async () => {
    const ask = () => t.anonymous.post('/auth/code', { email: 'eager@example.com' });
    const answers = await Promise.all(Array.from({ length: 6 }, ask));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429]);
    t.advance(hourMs);
    await t.runSweeps('forget-sign-in-codes');
    expect(await queryRows(t.shop.db, 'select from sign_in_codes')).toEqual([]);
    expect((await ask()).status).toBe(200);
  });

  test('the mail is in the site’s language, and reaches a domain with an umlaut', async () => {
    const asked = await askForCode('jan@müller.example', 'de');
    expect(mail.inbox.at(-1)!.message).toContain('Dein Code lautet');
    expect((await redeem(asked)).status).toBe(200);
  });

  test.each([
    '',
    'mia',
    'mia@example',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    'Mia <a@example.com>',
  ])('%j is no address, and gets no mail', async (email) => {
    const sent = mail.inbox.length;
    expect((await t.anonymous.post('/auth/code', { email })).status).toBe(400);
    expect(mail.inbox).toHaveLength(sent);
  });

  test('a mail server’s refusal is told, and its failure logged without the address', async () => {
    expect((await t.anonymous.post('/auth/code', { email: 'nobody@example.com' })).body.code).toBe(
      'recipientRefused',
    );
    expect((await t.anonymous.post('/auth/code', { email: 'later@example.com' })).status).toBe(500);
    expect(logged.join()).toContain('451');
    expect(logged.join()).not.toContain('later@');
  });

  test('TLS is required everywhere but on this machine, whatever the address says', () => {
    expect(connectionOf('smtp://a%40b:p%2Fw@mail.example?requireTLS=false&ignoreTLS=true')).toMatchObject({
      port: 587,
      requireTLS: true,
      ignoreTLS: false,
      auth: { user: 'a@b', pass: 'p/w' },
    });
    expect(connectionOf('smtp://127.0.0.1.example').requireTLS).toBe(true);
    expect(connectionOf('smtps://mail.example')).toMatchObject({ port: 465, secure: true });
    expect(connectionOf('smtp://[::1]:25')).toMatchObject({ host: '::1', requireTLS: false });
  });
});

describe('the profile', () => {
  test('a change leaves the rest as it is, and a bad one changes nothing', async () => {
    const shopper = await t.shopper();
    await shopper.patch('/me', { siteId: 'de', notifyPrefs: { promos: true } });
    const { body } = await shopper.patch('/me', { notifyPrefs: { offers: true } });
    expect(body).toMatchObject({
      siteId: 'de',
      personalizeSuggestions: true,
      notifyPrefs: { offers: true, promos: true, newProducts: false },
    });
    for (const change of [{ siteId: 'xx' }, { email: 'a@example.com' }, { notifyPrefs: { offer: false } }]) {
      expect(
        (await shopper.patch('/me', { personalizeSuggestions: false, ...change })).status,
      ).toBeGreaterThanOrEqual(400);
    }
    expect((await shopper.patch('/me', {})).body).toEqual(body);
  });

  test('switching suggestions off clears the history and records no more', async () => {
    const [shopper, first, second] = [await t.shopper(), await addProduct(t.shop), await addProduct(t.shop)];
    await shopper.put(`/wishlist/${first.id}`);
    expect(await eventsOf(shopper)).toHaveLength(1);
    await shopper.patch('/me', { personalizeSuggestions: false });
    await shopper.put(`/wishlist/${second.id}`);
    expect(await eventsOf(shopper)).toEqual([]);
  });

  test('signing out ends that sign-in only, and the others expire', async () => {
    const [phone, tablet] = [await t.shopper('two-devices'), await t.shopper('two-devices')];
    expect((await phone.delete('/auth/session')).status).toBe(204);
    expect((await phone.get('/me')).status).toBe(401);
    expect((await tablet.get('/me')).status).toBe(200);
    t.advance(180 * dayMs);
    expect((await tablet.get('/me')).status).toBe(401);
  });
});

describe('the wishlist', () => {
  const styles = [{ price: 3000 }, { price: 4000 }];

  test('keeps the style that was saved, newest first, and saving again does nothing', async () => {
    const shopper = await t.shopper();
    const plain = await addProduct(t.shop, {
      variants: styles,
      fields: [{ type: 'message', required: false }],
    });
    const named = await addProduct(t.shop, { siteId: 'de', fields: [{ type: 'name' }] });
    const saved = await shopper.put(`/wishlist/${plain.id}`, { variantId: plain.variants[1].id });
    await shopper.put(`/wishlist/${named.id}`);
    t.advance(minuteMs);
    expect((await shopper.put(`/wishlist/${plain.id}`, { variantId: plain.variantId })).body).toEqual(
      saved.body,
    );
    expect((await shopper.get('/wishlist')).body.items).toMatchObject([
      { productId: named.id, siteId: 'de', variantId: null, needsPersonalization: true },
      { productId: plain.id, offer: { price: 4000 }, needsPersonalization: false },
    ]);
    expect((await shopper.get('/wishlist?site=us')).body.items).toHaveLength(1);

    expect((await shopper.delete(`/wishlist/${plain.id}`)).status).toBe(204);
    expect((await shopper.delete(`/wishlist/${plain.id}`)).status).toBe(204);
    expect((await shopper.get('/wishlist')).body.items).toHaveLength(1);
  });

  test('refuses what is not on sale, and flags what no longer is', async () => {
    const [shopper, product] = [await t.shopper(), await addProduct(t.shop)];
    expect((await shopper.put('/wishlist/us-nothing')).status).toBe(404);
    expect((await shopper.put(`/wishlist/${product.id}`, { variantId: 'us-other-0' })).status).toBe(404);
    await shopper.put(`/wishlist/${product.id}`);
    await t.shop.db.update(products).set({ active: false }).where(eq(products.id, product.id));
    await addProduct(t.shop);
    expect((await shopper.get('/wishlist')).body.items).toMatchObject([
      { title: 'Knit Stocking', offer: null },
    ]);
  });

  test('holds 500, also when the last two come at once', async () => {
    const [shopper, a, b] = [await t.shopper(), await addProduct(t.shop), await addProduct(t.shop)];
    const filler = Array.from({ length: 499 }, (_, n) => ({
      ...a,
      id: `us-filler-${n}`,
      handle: `filler-${n}`,
      active: false,
    }));
    await t.shop.db.insert(products).values(filler);
    await t.shop.db
      .insert(wishlistItems)
      .values(filler.map(({ id }) => ({ userId: shopper.userId, productId: id, addedAt: new Date() })));
    const answers = await Promise.all([a, b].map(({ id }) => shopper.put(`/wishlist/${id}`)));
    expect(answers.map(({ body }) => body.code).sort()).toEqual(['wishlistFull', undefined]);
    const { items } = (await shopper.get('/wishlist')).body;
    expect(items).toHaveLength(500);
    expect((await shopper.put(`/wishlist/${items[0].productId}`)).status).toBe(200);
  });

  test('a link shows the list as it is now, nothing of its owner, and nothing once revoked', async () => {
    const [shopper, product] = [await t.shopper(), await addProduct(t.shop)];
    await shopper.patch('/me', { notifyPrefs: { offers: true } });
    await addPromotion(t.shop, [product.id], { audience: 'offers' });
    const { token, url } = (await shopper.post('/wishlist/share')).body;
    expect(new URL(url).pathname).toBe(`/shared/${token}`);
    expect((await shopper.post('/wishlist/share')).body.token).toBe(token);
    expect((await shopper.put(`/wishlist/${product.id}`)).body.offer.price).toBe(4000);

    const offer = {
      variantId: product.variantId,
      imageUrl: null,
      price: 5000,
      wasPrice: null,
      soldOut: false,
    };
    expect((await t.anonymous.get(`/shared/${token}`)).body).toEqual({
      items: [{ productId: product.id, siteId: 'us', title: product.title, offer }],
    });

    await shopper.delete('/wishlist/share');
    expect((await shopper.get('/wishlist')).body.shared).toBe(false);
    expect((await shopper.post('/wishlist/share')).body.token).not.toBe(token);
    expect((await t.anonymous.get(`/shared/${token}`)).status).toBe(404);
  });
});
