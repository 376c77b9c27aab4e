import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Shop } from '../shop/shop';

const hstsSeconds = 365 * 24 * 3600;

/** Helmet's work for each answer would show in a listing's time, and data needs only these. */
export const apiHeaders = ({ mode }: Shop) => ({
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  ...(mode === 'production' && { 'strict-transport-security': `max-age=${hstsSeconds}` }),
});

export async function protectPages(pages: FastifyInstance, { mode }: Shop) {
  await pages.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // Both interfaces write their styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Imported products keep their pictures where they were; crash reports go to the shop's Sentry.
        imgSrc: ["'self'", 'https:', 'data:', 'blob:'],
        connectSrc: ["'self'", 'https:', 'data:', 'blob:'],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // The payment window must be able to tell the app that it is done.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: mode === 'production' && { maxAge: hstsSeconds, includeSubDomains: false },
  });
}
