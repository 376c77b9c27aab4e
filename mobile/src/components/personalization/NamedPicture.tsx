import type { ProductCard } from '@giftshop/contract/catalog/schemas';
import { charactersOf } from '@giftshop/contract/personalization/characters';
import type { Shape } from '@giftshop/contract/personalization/engine/shapes';
import { canLetter, cardValuesFor, type Person } from '@giftshop/contract/personalization/person';
import { personPart } from '@giftshop/contract/personalization/person-places';
import { pictureUrl } from '@giftshop/contract/personalization/picture-urls';
import { wholeCanvas } from '@giftshop/contract/personalization/views';
import { useMemo, useState } from 'react';
import { createStore } from 'zustand';
import { useDrawing } from '../../hooks/drawing';
import { useDesign } from '../../hooks/personalization';
import { usePictureSource } from '../../hooks/pictureSource';
import { Picture, type PictureProps } from '../primitives/Picture';
import { Drawing, type Follow } from './Drawing';

/** What a card draws for a person, and on which picture. One with no place for them has no `designId`. */
export function pictureFor(card: ProductCard, person: Person) {
  const { artwork } = card;
  const theirs = cardValuesFor(person, card.personalizationTypes, artwork?.preset ?? {});
  const values = { ...artwork?.preset, ...theirs };
  const tooLong = charactersOf(person.name).length > (card.nameMaxLength ?? Infinity);
  if (!artwork || tooLong || Object.keys(theirs).length === 0) return { values, url: card.imageUrl };
  return { values, url: pictureUrl(artwork, 'base'), designId: artwork.designId };
}

interface Props {
  card: ProductCard;
  person: Person;
  style: PictureProps['style'];
}

/**
 * The server's picture without a name, which is the same for every shopper, and the name drawn over it
 * here once it has arrived. A name that this product cannot make leaves the ordinary picture, and so
 * does a failure to load the other.
 */
export function NamedPicture({ card, person, style }: Props) {
  const { values, designId, ...picture } = useMemo(() => pictureFor(card, person), [card, person]);
  const query = useDesign(designId);
  const { data } = query;
  const design = useMemo(() => data && personPart(data), [data]);
  const { shapes, fonts, complete } = useDrawing(design, values);
  const unnamed = usePictureSource(picture.url);
  const named =
    !!designId &&
    !!unnamed.uri &&
    (design ? !complete || canLetter(design, values, fonts) : query.isFetching);
  const url = named ? picture.url : card.imageUrl;
  // Not state: a render for each picture that arrives would cost a scrolling grid its frames.
  const [arrived] = useState(() => createStore<typeof url>(() => null));
  const arrivedByNow = arrived.getState();
  const over = (arrivedUrl: typeof url) => (named && arrivedUrl === url ? shapes : []);
  const follow: Follow<readonly Shape[]> = (show) => {
    if (arrived.getState() !== arrivedByNow) show(over(arrived.getState()));
    return arrived.subscribe((arrivedUrl) => show(over(arrivedUrl)));
  };
  return (
    <>
      <Picture url={url} onLoad={() => arrived.setState(url)} onFailure={unnamed.onError} style={style} />
      <Drawing
        shapes={over(arrivedByNow)}
        follow={follow}
        view={wholeCanvas}
        testID={named && complete ? 'named-picture' : undefined}
      />
    </>
  );
}
