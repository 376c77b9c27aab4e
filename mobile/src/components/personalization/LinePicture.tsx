import type { LineItem } from '@giftshop/contract/cart/schemas';
import { madeValues, photoKeysOf } from '@giftshop/contract/personalization/values';
import { closeUpOf } from '@giftshop/contract/personalization/views';
import { radius } from '@giftshop/contract/tokens/scale';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDesign } from '../../hooks/personalization';
import { useSite } from '../../store/site';
import { useColors } from '../../theme/theme';
import { Picture } from '../primitives/Picture';
import { Preview } from './Preview';

export interface LinePictureProps {
  line: Pick<LineItem, 'artwork' | 'fields' | 'personalization' | 'imageUrl'>;
  size: number;
  /** Where it may differ from the current site's, as on an order. */
  locale?: string;
  /** Shows the print area instead of the whole product. */
  closeUp?: boolean;
}

/** A line of a cart or an order with the shopper's own values, and never the shop's example. */
export function LinePicture({ line, size, locale, closeUp }: LinePictureProps) {
  const { artwork, fields, personalization: values, imageUrl } = line;
  const { t } = useTranslation();
  const site = useSite();
  // A design never changes under its id, so this is also the design that an order was placed with.
  const design = useDesign(artwork?.designId).data;
  const made = useMemo(
    () => madeValues({ fields, values, preset: artwork?.preset ?? {}, locale: locale ?? site.locale }),
    [fields, values, artwork, locale, site.locale],
  );
  const frame = { width: size, height: size, borderRadius: radius.md, backgroundColor: useColors().inset };
  if (!artwork) return <Picture url={imageUrl} style={frame} />;
  return (
    <Preview
      design={design}
      blank={artwork.blank}
      values={made}
      photoKeys={photoKeysOf(fields, values)}
      view={closeUp && design ? closeUpOf(design, 1) : undefined}
      pictureWidth={size > 140 ? 1000 : 400}
      label={t('personalization.picture')}
      style={frame}
    />
  );
}
