import { httpPaymentGateway } from '../adapters/http-payment-gateway';
import { smtpSignIn } from '../adapters/smtp-sign-in';
import type { ProductionSettings } from '../config/production-settings';
import { systemClock } from './clock';
import { openShop, type OpenShop } from './open-shop';
import { openStores } from './open-stores';

/** The composition root of a real shop. Nothing that it imports is a stand-in or a sample. */
export async function openProductionShop(settings: ProductionSettings): Promise<OpenShop> {
  const {
    PAYMENT_GATEWAY_URL: url,
    PAYMENT_API_KEY: apiKey,
    PAYMENT_CALLBACK_SECRET: callbackSecret,
  } = settings;
  return openShop({
    mode: 'production',
    settings,
    ...(await openStores(settings)),
    clock: systemClock,
    // Every blank of a real shop is an uploaded photograph.
    blanks: () => Promise.resolve(null),
    signIn: smtpSignIn({ smtpUrl: settings.SMTP_URL, from: settings.MAIL_FROM }),
    paymentGateway:
      url && apiKey && callbackSecret ? httpPaymentGateway({ url, apiKey, callbackSecret }) : null,
  });
}
