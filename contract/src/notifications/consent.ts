import type { Language } from '../sites/schemas';
import type { NotificationKind } from './kinds';

/** The app shows these words beside each switch, and the server stores them with each choice. */
export const consentWording: Record<Language, Record<NotificationKind, { label: string; hint: string }>> = {
  en: {
    offers: { label: 'Offers', hint: 'Get exclusive prices, and hear about them and our sales.' },
    newProducts: { label: 'New products', hint: 'Hear what is new in the shop.' },
    promos: {
      label: 'Personalized promos',
      hint: 'Price drops and last order dates, based on the gifts you view, save, add to your cart or buy.',
    },
    orderUpdates: { label: 'Order updates', hint: 'Payment, production and delivery of your orders.' },
  },
  de: {
    offers: {
      label: 'Angebote',
      hint: 'Erhalte exklusive Preise und erfahre von ihnen und unseren Aktionen.',
    },
    newProducts: { label: 'Neue Produkte', hint: 'Erfahre, was es Neues im Shop gibt.' },
    promos: {
      label: 'Persönliche Aktionen',
      hint: 'Preissenkungen und letzte Bestelltage, passend zu dem, was du ansiehst, merkst, in den Warenkorb legst oder kaufst.',
    },
    orderUpdates: { label: 'Bestellstatus', hint: 'Zahlung, Fertigung und Lieferung deiner Bestellungen.' },
  },
};
