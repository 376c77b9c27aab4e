import type { SlotOf } from '@giftshop/contract/personalization/design';
import { drawPhoto, maskOf, type Photo } from '@giftshop/contract/personalization/engine/masks';
import { group } from '@giftshop/contract/personalization/engine/shapes';
import { isLowPrintQuality, wholePhoto, type Crop } from '@giftshop/contract/personalization/photo';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Drawing } from '../../../components/personalization/Drawing';
import { Notice } from '../../../components/primitives/Notice';
import { useDrawingId } from '../../../hooks/drawing';

/** The shape that the product cuts out of a photo. */
export type Frame = Pick<SlotOf<'photo'>, 'mask' | 'width' | 'height'>;

interface Props {
  photo: Photo;
  crop: Crop;
  frame: Frame;
}

/** The side of a square that holds the frame, with room to see what is being cut off. */
export const surroundOf = ({ width, height }: Frame) => Math.max(width, height) * 1.2;

export function CroppedPhoto({
  photo,
  crop,
  frame,
  surround,
  style,
}: Props & { surround?: boolean; style?: StyleProp<ViewStyle> }) {
  const id = useDrawingId();
  const box = { x: 0, y: 0, width: frame.width, height: frame.height };
  const picture = drawPhoto(photo, crop, box);
  const kept = maskOf(frame.mask, box, id)([picture]);
  if (!surround) return <Drawing shapes={kept} view={box} style={style} />;
  const side = surroundOf(frame);
  return (
    <Drawing
      shapes={[group({ opacity: 0.3 }, [picture]), ...kept]}
      view={{ ...box, width: side, height: side }}
    />
  );
}

/** Whether enough pixels are left in this crop. The shopper may order either way. */
export function PrintVerdict({ photo, crop, frame }: Props) {
  const { t } = useTranslation();
  if (!isLowPrintQuality(crop, photo, frame))
    return <Notice tone="success" message={t('personalization.photo.sharp')} />;
  const tooSmall = isLowPrintQuality(wholePhoto, photo, frame);
  return (
    <Notice
      tone="warning"
      message={t(tooSmall ? 'personalization.photo.tooSmall' : 'personalization.photo.tooClose')}
    />
  );
}
