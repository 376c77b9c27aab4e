export const categorySlugs = ['jewelry', 'home', 'accessories', 'clothing', 'occasions', 'everyone'] as const;
export type CategorySlug = (typeof categorySlugs)[number];

export const occasions = [
  'christmas',
  'birthday',
  'anniversary',
  'wedding',
  'valentines',
  'mothersDay',
  'fathersDay',
  'newBaby',
  'graduation',
  'newHome',
  'thankYou',
] as const;
export type Occasion = (typeof occasions)[number];

export const recipients = [
  'her',
  'him',
  'mom',
  'dad',
  'grandparents',
  'couples',
  'kids',
  'baby',
  'friends',
  'family',
  'pets',
] as const;
export type Recipient = (typeof recipients)[number];

export const christmasCollections = ['ornaments', 'stockings', 'decor', 'gifts'] as const;
export type ChristmasCollection = (typeof christmasCollections)[number];
