import { z } from 'zod';
import { deliveryOptionSchema } from '../delivery/schemas';
import { idSchema } from '../http/schemas';
import { artworkSchema, fieldSchema, personalizationSchema } from '../personalization/schemas';
import { siteIdSchema } from '../sites/schemas';
import { maxChangesPerRequest, maxQuantity } from './limits';

const quantityRange = `Choose a quantity from 1 to ${maxQuantity}`;
const quantitySchema = z.int(quantityRange).min(1, quantityRange).max(maxQuantity, quantityRange);

/** What a cart line and an order line share: enough to draw the gift and spell out its text. */
export const lineItemSchema = z.object({
  id: z.uuid(),
  productId: z.string(),
  variantId: z.string(),
  title: z.string(),
  styleName: z.string(),
  /** The catalogue's picture, without the shopper's values. */
  imageUrl: z.string().nullable(),
  artwork: artworkSchema.nullable(),
  fields: z.array(fieldSchema),
  personalization: personalizationSchema,
  quantity: z.int(),
  /** For one, before any promotion. */
  listPrice: z.int(),
  /** For one, as paid. */
  unitPrice: z.int(),
});
export type LineItem = z.infer<typeof lineItemSchema>;

export const totalsSchema = z.object({
  subtotal: z.int(),
  discount: z.int(),
  shipping: z.int(),
  total: z.int(),
});
export type Totals = z.infer<typeof totalsSchema>;

/** Why a line cannot be ordered as it is. */
const lineProblems = ['unavailable', 'soldOut', 'notEnoughStock', 'needsEdit'] as const;
export type LineProblem = (typeof lineProblems)[number];

const cartLineSchema = lineItemSchema.extend({
  wasPrice: z.int().nullable(),
  shownPercent: z.int(),
  stock: z.int().nullable(),
  problem: z.enum(lineProblems).nullable(),
  /** When this line alone would arrive, by each method. */
  delivery: z.array(
    deliveryOptionSchema.pick({ id: true, etaFrom: true, etaTo: true, arrivesByChristmas: true }),
  ),
});
export type CartLine = z.infer<typeof cartLineSchema>;

const notice = { id: z.string(), title: z.string(), message: z.string() };

const cartNoticeSchema = z.discriminatedUnion('kind', [
  z.object({ ...notice, kind: z.literal('priceChanged'), lineId: z.uuid(), from: z.int(), to: z.int() }),
  z.object({ ...notice, kind: z.enum(lineProblems), lineId: z.uuid() }),
  /** `quantity` of this gift did not fit. */
  z.object({ ...notice, kind: z.enum(['quantityLimit', 'lineLimit']), quantity: z.int() }),
]);
export type CartNotice = z.infer<typeof cartNoticeSchema>;

/** The whole cart by one method: its slowest line sets the dates. */
const cartMethodSchema = deliveryOptionSchema.extend({ shipping: z.int(), total: z.int() });
export type CartMethod = z.infer<typeof cartMethodSchema>;

/** The totals are by the first method, and leave out lines that are unavailable or sold out. */
export const cartSchema = totalsSchema.extend({
  siteId: z.string(),
  lines: z.array(cartLineSchema),
  notices: z.array(cartNoticeSchema),
  methods: z.array(cartMethodSchema),
});
export type Cart = z.infer<typeof cartSchema>;

const id = idSchema.describe('Chosen by the client. A change with an id that the cart has seen is skipped.');

const cartChangeSchema = z.discriminatedUnion('kind', [
  z.object({
    id,
    kind: z.literal('add'),
    variantId: idSchema,
    quantity: quantitySchema,
    personalization: personalizationSchema.default({}),
  }),
  z.object({
    id,
    kind: z.literal('update'),
    lineId: z.uuid(),
    quantity: quantitySchema.optional(),
    variantId: idSchema.optional(),
    personalization: personalizationSchema.optional(),
  }),
  z.object({ id, kind: z.literal('remove'), lineId: z.uuid() }),
  z.object({ id, kind: z.literal('acknowledge'), noticeIds: z.array(idSchema).max(200) }),
  z.object({ id, kind: z.literal('clear') }),
]);
export type CartChange = z.infer<typeof cartChangeSchema>;

export const cartChangesSchema = z.object({
  siteId: siteIdSchema,
  changes: z.array(cartChangeSchema).max(maxChangesPerRequest),
});
