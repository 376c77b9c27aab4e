import { z } from 'zod';

// The messages of the protocol in docs/payments.md.

const paymentIdSchema = z.string().min(1).max(200);
const money = { amount: z.int().min(1), currency: z.string().length(3) };

export const paymentRequestSchema = z.object({
  orderId: z.uuid(),
  orderNumber: z.string(),
  ...money,
  locale: z.string(),
  expiresAt: z.iso.datetime(),
  returnUrl: z.url(),
  callbackUrl: z.url(),
});
export type PaymentRequest = z.infer<typeof paymentRequestSchema>;

const paymentPageSchema = z.object({ id: paymentIdSchema, url: z.url({ protocol: /^https?$/ }) });
export type PaymentPage = z.infer<typeof paymentPageSchema>;

export const refundRequestSchema = z.object({ paymentId: paymentIdSchema, ...money });
export type RefundRequest = z.infer<typeof refundRequestSchema>;

export const paymentEventSchema = z.object({
  type: z.enum(['payment.succeeded', 'payment.failed']),
  data: z.object({ paymentId: paymentIdSchema, orderId: z.uuid(), ...money }),
});
export type PaymentEvent = z.infer<typeof paymentEventSchema>;

/** A call that is repeated with the same key has no second effect. */
export interface PaymentGateway {
  createPayment(idempotencyKey: string, request: PaymentRequest): Promise<PaymentPage>;
  refund(idempotencyKey: string, request: RefundRequest): Promise<void>;
  /** The Standard Webhooks secret that signs its callbacks. */
  callbackSecret: string;
}

/** Posts JSON to a path of the gateway and answers the body of a 2xx. */
export type GatewayCall = (path: string, idempotencyKey: string, body: object) => Promise<string>;

/** The shop's side of the protocol, over any way of reaching a gateway. */
export const gatewayOver = (call: GatewayCall, callbackSecret: string): PaymentGateway => ({
  callbackSecret,
  createPayment: async (key, request) =>
    paymentPageSchema.parse(JSON.parse(await call('/payments', key, request))),
  refund: async (key, request) => void (await call('/refunds', key, request)),
});
