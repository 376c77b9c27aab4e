import type { LineItem } from '@giftshop/contract/cart/schemas';
import { memo, type ReactNode } from 'react';
import { Illustrated } from '../layout/Illustrated';
import { LinePicture } from '../personalization/LinePicture';
import { LineProof } from '../personalization/LineProof';
import { LineValues } from '../personalization/LineValues';
import { Text } from '../primitives/Text';

interface Props {
  line: Pick<LineItem, 'title' | 'styleName' | 'artwork' | 'imageUrl' | 'fields' | 'personalization'>;
  size?: number;
  /** Shown after the style. */
  quantity?: number;
  locale?: string;
  /** The whole line is tapped, so its picture cannot be. */
  inButton?: boolean;
  /** Under the text: a price, a status. */
  children?: ReactNode;
}

/** A gift as it will be made: its picture and every value, letter for letter. */
export const GiftLine = memo(function GiftLine({
  line,
  size = 72,
  quantity,
  locale,
  inButton,
  children,
}: Props) {
  const style = [line.styleName, quantity && `× ${quantity}`].filter(Boolean).join(' ');
  const Thumbnail = line.artwork && !inButton ? LineProof : LinePicture;
  return (
    <Illustrated picture={<Thumbnail line={line} size={size} locale={locale} />}>
      <Text weight="semibold">{line.title}</Text>
      {!!style && <Text color="muted">{style}</Text>}
      <LineValues line={line} locale={locale} />
      {children}
    </Illustrated>
  );
});
