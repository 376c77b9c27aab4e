import { isSecure } from '../config/loopback';
import { StartupError } from '../config/startup-error';
import { gatewayOver, type GatewayCall, type PaymentGateway } from './payment-gateway';

const timeoutMs = 15_000;

interface GatewaySettings {
  url: string;
  apiKey: string;
  callbackSecret: string;
}

export function httpPaymentGateway({ url, apiKey, callbackSecret }: GatewaySettings): PaymentGateway {
  if (!isSecure(new URL(url)))
    throw new StartupError("The payment gateway's address must start with https://.");

  const call: GatewayCall = async (path, idempotencyKey, body) => {
    const answer = await fetch(url.replace(/\/$/, '') + path, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${apiKey}`,
        'idempotency-key': idempotencyKey,
        'content-type': 'application/json',
      },
      body: JSON.stringify(body),
      // A redirect could lead to an address that is not encrypted.
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const text = await answer.text();
    if (!answer.ok) throw new Error(`The payment gateway answered ${answer.status} to ${path}`);
    return text;
  };

  const gateway = gatewayOver(call, callbackSecret);
  return {
    ...gateway,
    async createPayment(idempotencyKey, request) {
      const page = await gateway.createPayment(idempotencyKey, request);
      if (!isSecure(new URL(page.url))) throw new Error('The payment gateway gave a page that is not HTTPS');
      return page;
    },
  };
}
