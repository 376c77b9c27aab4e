import { formatDateWindow } from '@giftshop/contract/calendar/format';
import { returnDays } from '@giftshop/contract/returns/rules';
import type { Language, Site } from '@giftshop/contract/sites/schemas';
import type { OrderRow } from '../../orders/tables';

type Words = [title: string, body: string];

// These can show on a lock screen, so they hold the order's number and dates, and nothing that a shopper wrote.
const english = (number: string, window: string) =>
  ({
    paid: [`Order ${number} is confirmed`, `Thank you! Expected delivery: ${window}.`],
    paymentFailed: [
      `Order ${number} was not paid`,
      'The payment didn’t go through. Your cart is as you left it.',
    ],
    inProduction: [`We’re making order ${number}`, `It’s in the workshop now. Expected delivery: ${window}.`],
    shipped: [`Order ${number} has shipped`, `It’s on its way. Expected delivery: ${window}.`],
    delivered: [
      `Order ${number} was delivered`,
      `We hope it’s just right. If not, you have ${returnDays} days to return it.`,
    ],
    cancelled: [`Order ${number} was called off`, 'Anything you paid goes back to your original payment.'],
    expired: [
      `Order ${number} has expired`,
      'No payment arrived within the hour. Your cart is as you left it.',
    ],
    estimateRevised: [`A new date for order ${number}`, `Expected delivery is now ${window}.`],
    latePaymentRefunded: [
      `A refund for order ${number}`,
      'A payment arrived after the order had closed, so we’re sending it back.',
    ],
    returnApproved: [`Your request for order ${number} is approved`, 'Open the order to see the next step.'],
    returnRejected: [
      `About your request for order ${number}`,
      'We couldn’t accept it. Open the order to see why.',
    ],
    returnReceived: [`Your return for order ${number} has arrived`, 'We’re checking it now.'],
    returnRefunded: [
      `Your return for order ${number} is refunded`,
      'The money goes back to your original payment.',
    ],
    exchangeShipped: [`Your exchange for order ${number} has shipped`, 'The new piece is on its way.'],
  }) satisfies Record<string, Words>;

type OrderNews = keyof ReturnType<typeof english>;
export type Update = OrderNews | 'supportReplied';

const german = (number: string, window: string): Record<OrderNews, Words> => ({
  paid: [`Bestellung ${number} ist bestätigt`, `Danke! Voraussichtliche Lieferung: ${window}`],
  paymentFailed: [
    `Bestellung ${number} wurde nicht bezahlt`,
    'Die Zahlung hat nicht geklappt. Dein Warenkorb ist unverändert.',
  ],
  inProduction: [
    `Wir fertigen Bestellung ${number}`,
    `Sie ist jetzt in der Werkstatt. Voraussichtliche Lieferung: ${window}`,
  ],
  shipped: [
    `Bestellung ${number} wurde versandt`,
    `Sie ist unterwegs. Voraussichtliche Lieferung: ${window}`,
  ],
  delivered: [
    `Bestellung ${number} wurde zugestellt`,
    `Wir hoffen, alles passt. Wenn nicht, hast du ${returnDays} Tage Zeit für die Rückgabe.`,
  ],
  cancelled: [
    `Bestellung ${number} wurde storniert`,
    'Was du bezahlt hast, geht auf dein Zahlungsmittel zurück.',
  ],
  expired: [
    `Bestellung ${number} ist abgelaufen`,
    'Innerhalb einer Stunde kam keine Zahlung an. Dein Warenkorb ist unverändert.',
  ],
  estimateRevised: [`Neuer Termin für Bestellung ${number}`, `Voraussichtliche Lieferung jetzt: ${window}`],
  latePaymentRefunded: [
    `Erstattung für Bestellung ${number}`,
    'Eine Zahlung kam an, als die Bestellung schon geschlossen war. Wir senden sie zurück.',
  ],
  returnApproved: [
    `Deine Anfrage zu Bestellung ${number} ist genehmigt`,
    'Öffne die Bestellung für den nächsten Schritt.',
  ],
  returnRejected: [
    `Zu deiner Anfrage zu Bestellung ${number}`,
    'Wir konnten sie nicht annehmen. Den Grund findest du in der Bestellung.',
  ],
  returnReceived: [`Deine Rücksendung zu Bestellung ${number} ist da`, 'Wir prüfen sie jetzt.'],
  returnRefunded: [
    `Deine Rückgabe zu Bestellung ${number} ist erstattet`,
    'Das Geld geht auf dein Zahlungsmittel zurück.',
  ],
  exchangeShipped: [`Dein Umtausch zu Bestellung ${number} wurde versandt`, 'Das neue Stück ist unterwegs.'],
});

export function wordOrderUpdate({ language, locale }: Site, order: OrderRow, news: OrderNews) {
  const window = formatDateWindow(order.etaFrom, order.etaTo, locale);
  const [title, body] = { en: english, de: german }[language](order.number, window)[news];
  return { title, body };
}

const supportReplies: Record<Language, { title: string; body: string }> = {
  en: { title: 'Customer service has replied', body: 'Open the conversation to read the answer.' },
  de: {
    title: 'Der Kundenservice hat geantwortet',
    body: 'Öffne die Unterhaltung, um die Antwort zu lesen.',
  },
};

export const wordSupportReply = ({ language }: Site) => supportReplies[language];
