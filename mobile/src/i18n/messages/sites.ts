import { defineMessages } from '../messages';

export const sites = defineMessages({
  en: {
    title: 'Region',
    welcome: 'Gifts made for one person',
    lead: 'Add a name, a photo or a birth flower, and see it exactly as it will be made.',
    choose: 'Choose your region',
    footnote: 'Your region sets prices, language and delivery dates. You can change it in Profile.',
    browseOnly: 'Browsing only',
    switchTitle: 'Switch to {{region}}?',
    switchMessage: 'Each region has its own catalogue and prices, so your cart will be emptied.',
    switchConfirm: 'Switch region',
    languages: { en: 'English', de: 'Deutsch' },
  },
  de: {
    title: 'Region',
    welcome: 'Geschenke, die es nur einmal gibt',
    lead: 'Mit Namen, Foto oder Geburtsblume. Du siehst vorher genau, was wir anfertigen.',
    choose: 'Wähle deine Region',
    footnote: 'Die Region bestimmt Preise, Sprache und Liefertermine. Du kannst sie im Profil ändern.',
    browseOnly: 'Nur stöbern',
    switchTitle: 'Zu {{region}} wechseln?',
    switchMessage: 'Jede Region hat eigene Artikel und Preise. Dein Warenkorb wird deshalb geleert.',
    switchConfirm: 'Region wechseln',
    languages: { en: 'English', de: 'Deutsch' },
  },
});
