import { defineMessages } from '../messages';

export const people = defineMessages({
  en: {
    title: 'Shop for someone',
    pitch: 'Type a name once and see it on the gifts',
    shoppingFor: 'Shop for',
    manage: 'Add or remove people',
    show: 'Shop for {{name}}',
    name: 'Their name',
    birthMonth: 'Their birth month',
    birthMonthHint: 'Optional. It picks their birth flower and birthstone.',
    save: 'Show it on the gifts',
    nobody: 'No one in particular',
    remove: 'Remove {{name}}',
    full: 'You can save {{most}} people. Remove one to add another.',
    private: 'Names stay on this device until you add a gift to the cart.',
  },
  de: {
    title: 'Für jemanden einkaufen',
    pitch: 'Namen einmal eingeben und auf den Geschenken sehen',
    shoppingFor: 'Einkaufen für',
    manage: 'Personen hinzufügen oder entfernen',
    show: 'Für {{name}} einkaufen',
    name: 'Name der Person',
    birthMonth: 'Geburtsmonat',
    birthMonthHint: 'Optional. Er bestimmt Geburtsblume und Geburtsstein.',
    save: 'Auf den Geschenken zeigen',
    nobody: 'Niemand Bestimmtes',
    remove: '{{name}} entfernen',
    full: 'Du kannst {{most}} Personen speichern. Entferne eine, um eine weitere hinzuzufügen.',
    private: 'Namen bleiben auf diesem Gerät, bis du ein Geschenk in den Warenkorb legst.',
  },
});
