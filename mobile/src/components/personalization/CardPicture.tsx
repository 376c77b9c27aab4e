import type { ProductCard } from '@giftshop/contract/catalog/schemas';
import { lazyPart } from '../../hooks/lazyPart';
import { useChosenPerson } from '../../store/people';
import { Picture, type PictureProps } from '../primitives/Picture';

const useNamedPicture = lazyPart(() => import('./NamedPicture'));

interface Props {
  card: ProductCard;
  style: PictureProps['style'];
}

/** A card's picture, with the name of whoever the shopper is shopping for. */
export function CardPicture({ card, style }: Props) {
  const person = useChosenPerson();
  const NamedPicture = useNamedPicture(!!person).part?.NamedPicture;
  if (!person || !card.artwork || !NamedPicture) return <Picture url={card.imageUrl} style={style} />;
  return <NamedPicture card={card} artwork={card.artwork} person={person} style={style} />;
}
