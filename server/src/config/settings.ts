import { resolve } from 'node:path';
import { z } from 'zod';
import { StartupError } from './startup-error';

const wholeNumber = (max: number) => {
  const expected = `must be a whole number from 0 to ${max}`;
  return z.string().regex(/^\d+$/, expected).transform(Number).pipe(z.number().max(max, expected));
};

/** The message for a value that is there but wrong. `readSettings` words a missing one. */
export const ifGiven = (message: string) => (issue: { input?: unknown }) =>
  issue.input === undefined ? undefined : message;

export const databaseUrl = z.url({
  protocol: /^postgres(ql)?$/,
  error: ifGiven('must be a postgres:// address'),
});

const addressRange = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'uniquelocal']),
]);

export const commonSettings = z.object({
  PORT: wholeNumber(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: databaseUrl.optional(),
  /** Where shoppers reach the shop. Without it, links use the address of the request. */
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s) address' }).optional(),
  RATE_LIMIT: wholeNumber(10_000_000).default(3000),
  /** Only these may name the shopper's address in X-Forwarded-For; anyone else could dodge the rate limit with it. */
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((range) => range.trim()))
    .refine(
      (ranges) => z.array(addressRange).safeParse(ranges).success,
      'must be addresses or ranges, such as 10.0.0.0/24',
    )
    .default(['loopback']),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
});
export type Settings = z.infer<typeof commonSettings>;

export const mediaFolderOf = ({ DATA_DIR }: Pick<Settings, 'DATA_DIR'>) => resolve(DATA_DIR, 'media');

export const demoSettings = commonSettings.extend({
  SAMPLE_PRODUCTS: wholeNumber(1_000_000).optional(),
  DEMO_UPLOADS: z.enum(['succeed', 'fail']).default('succeed'),
  DEMO_NOW: z
    .union(
      [z.iso.datetime({ offset: true, local: true }), z.iso.date()],
      'must be an ISO time, such as 2027-12-10T12:00:00Z',
    )
    .optional(),
});
export type DemoSettings = z.infer<typeof demoSettings>;

/** Names every bad setting in one line. An empty value counts as unset. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
): z.infer<Schema> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const result = schema.safeParse(given, {
    error: ({ input }) => (input === undefined ? 'is missing' : undefined),
  });
  if (result.success) return result.data;
  const causes = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new StartupError(`Bad settings: ${causes.join('; ')}.`);
}
