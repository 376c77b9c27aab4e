import type { ProductCard } from '@giftshop/contract/catalog/schemas';
import { charactersOf } from '@giftshop/contract/personalization/characters';
import { canLetter, cardValuesFor, type Person } from '@giftshop/contract/personalization/person';
import { personPart } from '@giftshop/contract/personalization/person-places';
import { pictureUrl } from '@giftshop/contract/personalization/picture-urls';
import type { Artwork } from '@giftshop/contract/personalization/schemas';
import { wholeCanvas } from '@giftshop/contract/personalization/views';
import { useMemo, useState } from 'react';
import { useDrawing } from '../../hooks/drawing';
import { useDesign } from '../../hooks/personalization';
import { Picture, type PictureProps } from '../primitives/Picture';
import { Drawing } from './Drawing';

interface Props {
  card: ProductCard;
  artwork: Artwork;
  person: Person;
  style: PictureProps['style'];
}

/**
 * The server's picture without a name, which is the same for every shopper, and the name drawn over it
 * here once it has arrived. A name that this product cannot make leaves the ordinary picture.
 */
export function NamedPicture({ card, artwork, person, style }: Props) {
  const [values, applies] = useMemo(() => {
    const theirs = cardValuesFor(person, card.personalizationTypes, artwork.preset);
    const tooLong = charactersOf(person.name).length > (card.nameMaxLength ?? Infinity);
    return [{ ...artwork.preset, ...theirs }, Object.keys(theirs).length > 0 && !tooLong];
  }, [person, card, artwork]);
  const query = useDesign(applies ? artwork.designId : undefined);
  const { data } = query;
  const design = useMemo(() => data && personPart(data), [data]);
  const { shapes, fonts, complete } = useDrawing(design, values);
  const named = applies && (design ? !complete || canLetter(design, values, fonts) : query.isFetching);
  const url = named ? pictureUrl(artwork, 'base') : card.imageUrl;
  const [arrivedUrl, setArrivedUrl] = useState<typeof url>();
  const lettered = named && arrivedUrl === url;
  return (
    <>
      <Picture url={url} onLoad={() => setArrivedUrl(url)} style={style} />
      <Drawing
        shapes={lettered ? shapes : []}
        view={wholeCanvas}
        testID={lettered && complete ? 'named-picture' : undefined}
      />
    </>
  );
}
