import type { ProductCard } from '@giftshop/contract/catalog/schemas';
import { lazyPart } from '../../hooks/lazyPart';
import { chosenPerson, useChosenPerson } from '../../store/people';
import { Picture, prefetchPicture, type PictureProps } from '../primitives/Picture';

const useNamedPicture = lazyPart(() => import('./NamedPicture'));

/** Fetches the picture that a card is about to show. If that fails, the card asks again. */
export function prefetchCardPicture(card: ProductCard): void {
  const person = chosenPerson();
  if (!person) return prefetchPicture(card.imageUrl);
  useNamedPicture.preload().then(
    ({ pictureFor }) => prefetchPicture(pictureFor(card, person).url),
    () => undefined,
  );
}

interface Props {
  card: ProductCard;
  style: PictureProps['style'];
}

/** A card's picture, with the name of whoever the shopper is shopping for. */
export function CardPicture({ card, style }: Props) {
  const person = useChosenPerson();
  const NamedPicture = useNamedPicture(!!person).part?.NamedPicture;
  if (!person || !card.artwork || !NamedPicture) return <Picture url={card.imageUrl} style={style} />;
  return <NamedPicture card={card} person={person} style={style} />;
}
