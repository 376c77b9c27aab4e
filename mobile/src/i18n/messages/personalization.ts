import { defineMessages } from '../messages';

export const personalization = defineMessages({
  en: { picture: 'Your personalized gift', yourPhoto: 'Your photo' },
  de: { picture: 'Dein personalisiertes Geschenk', yourPhoto: 'Dein Foto' },
});
