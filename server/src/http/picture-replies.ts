import { pictureWidths } from '@giftshop/contract/personalization/picture-urls';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Shop } from '../shop/shop';

export const widthSchema = z.coerce.number().pipe(z.literal(pictureWidths));

/** One screen asks for dozens of pictures, so they have an allowance of their own. */
export const pictureAccess = (shop: Shop) =>
  ({ access: 'open', rateLimit: { max: shop.settings.RATE_LIMIT * 5 } }) as const;

export const forGood = (reply: FastifyReply) =>
  reply.header('cache-control', 'public, max-age=31536000, immutable');

export const sendPicture = (reply: FastifyReply, bytes: Buffer) =>
  forGood(reply).type('image/webp').send(bytes);
