export type FieldError =
  | { code: 'required' | 'unknownField' | 'lettersOnly' | 'digitsOnly' | 'noEmoji' | 'notAnOption' }
  | { code: 'invalidPhoto' | 'hiddenCharacter' | 'doesNotFit' }
  | { code: 'invalidDate'; shortYear: boolean }
  | { code: 'tooManyLetters' | 'tooManyCharacters'; max: number }
  | { code: 'unmakeable'; character: string; fontThatCan: string | null };

/** By field id, in the order of the fields. */
export type FieldErrors = Record<string, FieldError>;

function english(error: FieldError): string {
  switch (error.code) {
    case 'required':
      return 'This is required';
    case 'unknownField':
      return 'This product has no such option';
    case 'lettersOnly':
      return 'Use letters only';
    case 'digitsOnly':
      return 'Use digits only';
    case 'noEmoji':
      return 'Emoji can’t be used here';
    case 'notAnOption':
      return 'Choose one of the options';
    case 'invalidDate':
      return error.shortYear ? 'Use four digits for the year' : 'Enter a real date';
    case 'invalidPhoto':
      return 'This photo is no longer available. Add it again';
    case 'hiddenCharacter':
      return 'This holds a line break or a hidden character. Type it again';
    case 'doesNotFit':
      return 'Too long to make at a readable size. Try something shorter';
    case 'tooManyLetters':
      return error.max === 1 ? 'One letter only' : `Up to ${error.max} letters`;
    case 'tooManyCharacters':
      return error.max === 1 ? 'One character only' : `Up to ${error.max} characters`;
    case 'unmakeable':
      return error.fontThatCan
        ? `We can’t make “${error.character}” in this font. ${error.fontThatCan} has it`
        : `We can’t make “${error.character}” on this product`;
  }
}

function german(error: FieldError): string {
  switch (error.code) {
    case 'required':
      return 'Diese Angabe fehlt noch';
    case 'unknownField':
      return 'Diese Option gibt es bei diesem Produkt nicht';
    case 'lettersOnly':
      return 'Verwende nur Buchstaben';
    case 'digitsOnly':
      return 'Verwende nur Ziffern';
    case 'noEmoji':
      return 'Emojis sind hier nicht möglich';
    case 'notAnOption':
      return 'Wähle eine der Optionen';
    case 'invalidDate':
      return error.shortYear ? 'Gib das Jahr mit vier Ziffern an' : 'Gib ein gültiges Datum ein';
    case 'invalidPhoto':
      return 'Dieses Foto ist nicht mehr verfügbar. Füge es erneut hinzu';
    case 'hiddenCharacter':
      return 'Der Text enthält einen Umbruch oder ein unsichtbares Zeichen. Tippe ihn neu ein';
    case 'doesNotFit':
      return 'Zu lang, um es lesbar zu fertigen. Versuche es kürzer';
    case 'tooManyLetters':
      return error.max === 1 ? 'Nur ein Buchstabe' : `Bis zu ${error.max} Buchstaben`;
    case 'tooManyCharacters':
      return error.max === 1 ? 'Nur ein Zeichen' : `Bis zu ${error.max} Zeichen`;
    case 'unmakeable':
      return error.fontThatCan
        ? `„${error.character}“ gibt es in dieser Schrift nicht. Mit ${error.fontThatCan} geht es`
        : `„${error.character}“ können wir auf diesem Produkt nicht fertigen`;
  }
}

export function errorMessage(error: FieldError, language: string): string {
  return language.startsWith('de') ? german(error) : english(error);
}
