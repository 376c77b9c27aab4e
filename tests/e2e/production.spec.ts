import { delimiter } from 'node:path';
import { expect, test } from '@playwright/test';
import { freePort } from '../../scripts/free-port';
import { ensurePostgres, startPostgres } from '../../scripts/postgres';
import { findSeaweed, startSeaweed } from '../../scripts/seaweedfs';
import { spawnShop } from '../../scripts/shop-process';
import { createPostgresDatabase } from '../../server/test/support/databases';
import { startMailServer } from '../../server/test/support/mail-server';
import { quartersPhoto } from '../../server/test/support/personalization';

const cleanUps = [];
test.afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

async function command(env, ...words) {
  const run = spawnShop(env, ...words);
  return { code: await run.exited, output: run.lines.join('\n') };
}

async function serve(env) {
  const shop = spawnShop({ ...env, PORT: String(await freePort()) }, 'serve');
  cleanUps.push(() => shop.stop('SIGKILL'));
  return { ...shop, api: `${await shop.serving()}/api/v1` };
}

const bearer = (token) => ({ authorization: `Bearer ${token}` });

test('serve names every missing or unsafe setting at once', async () => {
  const { code, output } = await command(
    { DATABASE_URL: '', PUBLIC_URL: 'http://shop.example', PAYMENT_API_KEY: 'key', S3_BUCKET: 'photos' },
    'serve',
  );
  expect(code).toBe(1);
  expect(output).toContain('PUBLIC_URL must be an https:// address');
  expect(output.match(/\w+(?= is missing)/g).sort()).toEqual([
    'DATABASE_URL',
    'MAIL_FROM',
    'PAYMENT_CALLBACK_SECRET',
    'PAYMENT_GATEWAY_URL',
    'S3_ACCESS_KEY',
    'S3_ENDPOINT',
    'S3_SECRET_KEY',
    'SMTP_URL',
  ]);
});

test('two processes share one shop, which survives a backup and restore', async ({ request }, testInfo) => {
  test.slow();
  const seaweed = findSeaweed();
  const [postgres, mail, s3] = await Promise.all([
    startPostgres({ durable: false }),
    startMailServer(),
    seaweed && startSeaweed(seaweed),
  ]);
  cleanUps.push(postgres.stop, mail.close, () => s3?.stop());
  const env = {
    ...s3?.env,
    PATH: `${await ensurePostgres()}${delimiter}${process.env.PATH}`,
    DATABASE_URL: postgres.url,
    DATA_DIR: testInfo.outputPath('data'),
    PUBLIC_URL: 'https://shop.example',
    SMTP_URL: mail.settings.smtpUrl,
    MAIL_FROM: mail.settings.from,
  };
  const [one, two] = await Promise.all([serve(env), serve(env)]);
  const post = async (url, options) =>
    (await request.post(url, { failOnStatusCode: true, ...options })).json();

  await test.step('it has no sample and no stand-in', async () => {
    const sites = await request.get(`${one.api}/sites`);
    expect(await sites.json()).toEqual([]);
    expect(sites.headers()).toMatchObject({
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
    });
    expect((await request.post(`${one.api}/auth/session`, { data: {} })).status()).toBe(400);
    expect(await (await request.get(`${one.api}/openapi.json`)).text()).not.toContain('/stand-in');
    expect([...one.lines, ...two.lines].filter((line) => line.includes('password'))).toHaveLength(1);
    expect((await command({ ...env, PORT: String(await freePort()) }, 'demo')).output).toContain(
      'belongs to a production shop',
    );
  });

  const email = 'ava@shop.example';
  const { challenge } = await post(`${one.api}/auth/code`, { data: { email } });
  const headers = bearer(
    (await post(`${two.api}/auth/session`, { data: { email, challenge, code: mail.inbox[0].code } })).token,
  );
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await quartersPhoto().jpeg().toBuffer() };
  const { key } = await post(`${one.api}/media`, { headers, multipart: { file } });
  const photoAt = async ({ api }) =>
    (await request.get(`${api}/media/${key}`, { headers, failOnStatusCode: true })).body();
  const photo = await photoAt(two);

  await test.step('the rate limit counts the address that the proxy saw, not one that the client made up', async () => {
    const attempt = async (forwarded) =>
      (
        await request.post(`${one.api}/admin/session`, {
          data: { username: 'admin', password: 'guess' },
          headers: { 'x-forwarded-for': forwarded },
        })
      ).status();
    for (let n = 0; n < 10; n += 1) expect(await attempt(`203.0.113.${n}, 198.51.100.1`)).toBe(401);
    expect(await attempt('203.0.113.99, 198.51.100.1')).toBe(429);
    expect(await attempt('198.51.100.2')).toBe(401);
  });

  await test.step('a metrics token opens the metrics and nothing else', async () => {
    const issued = await command(env, 'staff', 'metrics-token', 'admin');
    expect(issued.output).toMatch(/^staff_\S+$/);
    const monitor = bearer(issued.output);
    expect(await (await request.get(`${one.api}/admin/metrics`, { headers: monitor })).text()).toContain(
      'route="/api/v1/media",status="200"',
    );
    expect((await request.get(`${one.api}/admin/orders`, { headers: monitor })).status()).toBe(403);
    expect((await request.get(`${one.api}/admin/metrics`, { headers })).status()).toBe(403);
  });

  await test.step('a backup restores into an empty database only', async () => {
    const folder = testInfo.outputPath('backup');
    const astray = { DATABASE_URL: postgres.url, DATA_DIR: testInfo.outputPath('astray') };
    expect(await command(astray, 'backup', folder)).toEqual({
      code: 1,
      output: expect.stringContaining('Give the DATA_DIR'),
    });
    expect(await command(env, 'backup', folder)).toMatchObject({
      code: 0,
      output: expect.stringContaining('and 1 picture file in'),
    });
    expect(await Promise.all([one.stop(), two.stop()])).toEqual([0, 0]);
    expect((await command(env, 'restore', folder)).output).toContain('is not empty');
    const elsewhere = {
      ...env,
      DATABASE_URL: await createPostgresDatabase(postgres.url),
      DATA_DIR: testInfo.outputPath('new'),
      S3_BUCKET: s3 ? 'restored' : '',
    };
    expect(await command(elsewhere, 'restore', folder)).toMatchObject({ code: 0 });
    expect(await photoAt(await serve(elsewhere))).toEqual(photo);
  });
});
