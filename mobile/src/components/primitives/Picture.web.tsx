import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import createElement from 'react-native-web/dist/exports/createElement';
import { absoluteUrl } from '../../config/server';
import { usePictureSource } from '../../hooks/pictureSource';
import { makeStyles } from '../../theme/theme';
import type { PictureProps } from './Picture';

/** The browser's own element: expo-image measures and animates each picture, which a scrolling grid cannot afford. */
export function Picture({ url, label = '', style, onLoad, onFailure }: PictureProps) {
  const styles = useStyles();
  const place = [styles.picture, style];
  const { uri, onError } = usePictureSource(url, onFailure);
  const image = useRef<HTMLImageElement>(null);
  // A picture from memory is there at once, a frame before its event.
  const tellIfThere = useEffectEvent(() => image.current?.naturalWidth && onLoad?.());
  useLayoutEffect(() => void tellIfThere(), [uri]);
  if (!uri) return createElement('div', { style: place });
  // Keyed, or a recycled card would show its last picture until the new one arrives.
  const source = { key: url, src: uri, alt: label, decoding: 'async', draggable: false };
  return createElement('img', { ...source, ref: image, onLoad, onError, style: place });
}

export function prefetchPicture(url: PictureProps['url']): void {
  if (url) new Image().src = absoluteUrl(url);
}

const useStyles = makeStyles((colors) => ({
  picture: { flexShrink: 0, objectFit: 'cover', backgroundColor: colors.inset, color: 'transparent' },
}));
