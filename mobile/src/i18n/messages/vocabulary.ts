import { defineMessages } from '../messages';

/** The catalogue's fixed values, as a shopper reads them. */
export const vocabulary = defineMessages({
  en: {
    occasions: {
      christmas: 'Christmas', birthday: 'Birthday', anniversary: 'Anniversary', wedding: 'Wedding', valentines: 'Valentine’s Day',
      mothersDay: 'Mother’s Day', fathersDay: 'Father’s Day', newBaby: 'New baby', graduation: 'Graduation', newHome: 'New home', thankYou: 'Thank you',
    },
    recipients: {
      her: 'Her', him: 'Him', mom: 'Mom', dad: 'Dad', grandparents: 'Grandparents', couples: 'Couples', kids: 'Kids', baby: 'Baby', friends: 'Friends', family: 'Family', pets: 'Pets',
    },
    collections: { ornaments: 'Ornaments', stockings: 'Stockings', decor: 'Festive decor', gifts: 'Gifts for loved ones' },
    personalizationTypes: {
      initials: 'Initials', name: 'Name', text: 'Text', photo: 'Photo', birthFlower: 'Birth flower', birthMonth: 'Birth month', date: 'Date', color: 'Color',
      font: 'Font', number: 'Number', zodiac: 'Zodiac sign', petName: 'Pet name', message: 'Message', charm: 'Charm', material: 'Material',
    },
  },
  de: {
    occasions: {
      christmas: 'Weihnachten', birthday: 'Geburtstag', anniversary: 'Jahrestag', wedding: 'Hochzeit', valentines: 'Valentinstag',
      mothersDay: 'Muttertag', fathersDay: 'Vatertag', newBaby: 'Geburt', graduation: 'Abschluss', newHome: 'Einzug', thankYou: 'Dankeschön',
    },
    recipients: {
      her: 'Frauen', him: 'Männer', mom: 'Mama', dad: 'Papa', grandparents: 'Großeltern', couples: 'Paare', kids: 'Kinder', baby: 'Babys', friends: 'Freunde', family: 'Familie', pets: 'Haustiere',
    },
    collections: { ornaments: 'Baumschmuck', stockings: 'Nikolausstrümpfe', decor: 'Festliche Deko', gifts: 'Für deine Liebsten' },
    personalizationTypes: {
      initials: 'Initialen', name: 'Name', text: 'Text', photo: 'Foto', birthFlower: 'Geburtsblume', birthMonth: 'Geburtsmonat', date: 'Datum', color: 'Farbe',
      font: 'Schrift', number: 'Zahl', zodiac: 'Sternzeichen', petName: 'Tiername', message: 'Botschaft', charm: 'Anhänger', material: 'Material',
    },
  },
});
