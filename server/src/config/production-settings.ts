import { z } from 'zod';
import { isSecure } from './loopback';
import { commonSettings, databaseUrl, ifGiven } from './settings';

const encryptedUrl = z
  .url({ protocol: /^https?$/, abort: true, error: ifGiven('must be an https:// address') })
  .refine((url) => isSecure(new URL(url)), 'must be an https:// address');

const storageSettings = {
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an http(s) address' }).optional(),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY: z.string().optional(),
  S3_SECRET_KEY: z.string().optional(),
};

const paymentSettings = {
  PAYMENT_GATEWAY_URL: encryptedUrl.optional(),
  PAYMENT_API_KEY: z.string().optional(),
  PAYMENT_CALLBACK_SECRET: z
    .string()
    .regex(/^whsec_[A-Za-z0-9+/]{32,}={0,2}$/, 'must be whsec_ and at least 24 bytes in base64')
    .optional(),
};

/** Half a group is a mistake: photos would go to a local folder, or no site would take orders. */
const allOrNone = (group: object) =>
  z.superRefine<Record<string, unknown>>(
    (settings, context) => {
      const names = Object.keys(group);
      const missing = names.filter((name) => settings[name] === undefined);
      if (missing.length === names.length) return;
      for (const name of missing) context.addIssue({ code: 'custom', path: [name], message: 'is missing' });
    },
    { when: () => true },
  );

const storeShape = {
  DATABASE_URL: databaseUrl,
  ...storageSettings,
  S3_REGION: z.string().default('us-east-1'),
};

/** What reaches the shop's data: enough for a backup. */
export const storeSettings = commonSettings.extend(storeShape).check(allOrNone(storageSettings));
export type StoreSettings = z.infer<typeof storeSettings>;

export const productionSettings = commonSettings
  .extend({
    ...storeShape,
    PUBLIC_URL: encryptedUrl,
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: ifGiven('must be an smtp:// or smtps:// address') }),
    MAIL_FROM: z.string().regex(/^[^\r\n]+@[^\r\n]+$/, 'must be an email address'),
    ...paymentSettings,
  })
  .check(allOrNone(storageSettings), allOrNone(paymentSettings));
export type ProductionSettings = z.infer<typeof productionSettings>;
