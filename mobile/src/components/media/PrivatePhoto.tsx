import type { PictureWidth } from '@giftshop/contract/personalization/picture-urls';
import { useQuery } from '@tanstack/react-query';
import { photoQuery } from '../../hooks/media';
import { Picture, type PictureProps } from '../primitives/Picture';

interface Props extends Omit<PictureProps, 'url' | 'headers'> {
  photoKey: string;
  width?: PictureWidth;
}

/** Giving headers, even none, keeps a picture out of the disk cache. */
const offDisk = {};

/** A photo that only its owner and staff may see. */
export function PrivatePhoto({ photoKey, width = 600, ...picture }: Props) {
  return <Picture url={useQuery(photoQuery(photoKey, width)).data?.href} headers={offDisk} {...picture} />;
}
