import type { ProductCard } from '@giftshop/contract/catalog/schemas';
import type { Suggestion } from '@giftshop/contract/suggestions/schemas';
import { useTranslation } from 'react-i18next';
import { useSuggestions, type SuggestionContext } from '../../hooks/suggestions';
import type { SectionTitleProps } from './SectionTitle';
import { Shelf } from './Shelf';

export function SuggestionShelf({
  context,
  shown,
  ...title
}: SectionTitleProps & { context?: SuggestionContext; shown?: ProductCard[] }) {
  const { t } = useTranslation();
  const reasonOf = ({ reason }: Suggestion) => t(`catalog.reasons.${reason.kind}`, { title: reason.title });
  return <Shelf query={useSuggestions(context, shown)} noteOf={reasonOf} roomyNotes {...title} />;
}

/** Gifts like a product; with `arrivesBy`, only those that make it by then. Place it in the standard padding. */
export function SimilarGifts({
  title,
  ...context
}: {
  productId: string;
  arrivesBy?: string;
  title?: string;
}) {
  const { t } = useTranslation();
  return <SuggestionShelf title={title ?? t('catalog.similar')} context={context} />;
}
