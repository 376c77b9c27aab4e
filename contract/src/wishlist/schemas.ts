import { z } from 'zod';
import { productCardSchema } from '../catalog/schemas';
import { idSchema, instantSchema, listOf } from '../http/schemas';
import { siteIdSchema } from '../sites/schemas';

export const maxWishlistItems = 500;

/** Only what a row shows, since a phone stores the whole list for offline use. */
const offerSchema = productCardSchema.pick({
  variantId: true,
  imageUrl: true,
  price: true,
  wasPrice: true,
  soldOut: true,
});
export type Offer = z.infer<typeof offerSchema>;

const giftShape = { productId: z.string(), siteId: siteIdSchema, title: z.string() };

export const wishlistItemSchema = z.object({
  id: z.uuid(),
  ...giftShape,
  /** The style that was saved. */
  variantId: z.string().nullable(),
  addedAt: instantSchema,
  /** Null once the shop no longer sells the product. */
  offer: offerSchema.nullable(),
  /** A field is required, so the way to the cart leads through the form. */
  needsPersonalization: z.boolean(),
});
export type WishlistItem = z.infer<typeof wishlistItemSchema>;

/** Newest first. `shared` is true while a link to the list works. */
export const wishlistSchema = listOf(wishlistItemSchema).extend({ shared: z.boolean() });
export type Wishlist = z.infer<typeof wishlistSchema>;

export const wishlistParamsSchema = z.object({ productId: idSchema });
export const wishlistAdditionSchema = z.object({ variantId: idSchema.nullish() }).nullish();

export const wishlistShareSchema = z.object({ token: z.string(), url: z.url() });
export type WishlistShare = z.infer<typeof wishlistShareSchema>;

/** Says nothing of the owner: no id, no dates and everyone's prices. */
export const sharedWishlistSchema = listOf(z.object({ ...giftShape, offer: offerSchema }));
export type SharedWishlist = z.infer<typeof sharedWishlistSchema>;
