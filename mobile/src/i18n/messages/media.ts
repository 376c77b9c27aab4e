import { defineMessages } from '../messages';

export const media = defineMessages({
  en: {
    add: 'Add photo',
    allowAccess: 'Allow photo access in Settings to add a photo',
    openSettings: 'Open Settings',
    settingsByHand:
      'We can’t open them from here. In your browser’s or device’s settings, let Giftshop choose files, then try again.',
    preparing: 'Preparing your photo',
    uploading: 'Uploading {{percent}}%',
    errors: {
      notAPhoto: 'Choose a JPEG or PNG photo',
      emptyFile: 'This file is empty. Choose another',
      tooManyPixels: 'This photo has too many pixels. Choose a smaller one',
      uploadQuota: 'You’ve added a lot of photos today. Try again tomorrow',
      photoTooLarge: 'This photo is over 15 MB. Choose a smaller one',
      damagedPhoto: 'We can’t open this file. It may be damaged, or not really a JPEG or PNG',
      heicPhoto: 'This HEIC photo can’t be converted here. Save it as a JPEG and add it again',
    },
  },
  de: {
    add: 'Foto hinzufügen',
    allowAccess: 'Erlaube in den Einstellungen den Zugriff auf Fotos, um ein Foto hinzuzufügen',
    openSettings: 'Einstellungen öffnen',
    settingsByHand:
      'Von hier aus geht das nicht. Erlaube Giftshop in den Einstellungen deines Browsers oder Geräts, Dateien auszuwählen, und versuch es noch einmal.',
    preparing: 'Dein Foto wird vorbereitet',
    uploading: 'Wird hochgeladen: {{percent}} %',
    errors: {
      notAPhoto: 'Wähle ein Foto im Format JPEG oder PNG',
      emptyFile: 'Diese Datei ist leer. Wähle eine andere',
      tooManyPixels: 'Dieses Foto hat zu viele Pixel. Wähle ein kleineres',
      uploadQuota: 'Du hast heute schon viele Fotos hinzugefügt. Versuch es morgen wieder',
      photoTooLarge: 'Dieses Foto ist größer als 15 MB. Wähle ein kleineres',
      damagedPhoto: 'Diese Datei lässt sich nicht öffnen. Sie ist beschädigt oder kein JPEG oder PNG',
      heicPhoto:
        'Dieses HEIC-Foto lässt sich hier nicht umwandeln. Speichere es als JPEG und füge es erneut hinzu',
    },
  },
});
