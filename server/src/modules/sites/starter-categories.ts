import { categorySlugs, type CategorySlug } from '@giftshop/contract/catalog/vocabulary';
import type { Language, Site } from '@giftshop/contract/sites/schemas';

const names: Record<CategorySlug, Record<Language, string>> = {
  jewelry: { en: 'Jewellery', de: 'Schmuck' },
  home: { en: 'Home & Living', de: 'Wohnen' },
  accessories: { en: 'Accessories', de: 'Accessoires' },
  clothing: { en: 'Clothing', de: 'Kleidung' },
  occasions: { en: 'Special Occasions', de: 'Besondere Anlässe' },
  everyone: { en: 'Gifts for Everyone', de: 'Geschenke für alle' },
};

export const starterCategories = ({ language, locale }: Site) =>
  categorySlugs.map((slug) => ({
    slug,
    name: locale === 'en-US' && slug === 'jewelry' ? 'Jewelry' : names[slug][language],
  }));
