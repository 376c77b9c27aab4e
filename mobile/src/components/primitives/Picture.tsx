import { Image, type ImageProps } from 'expo-image';
import { absoluteUrl } from '../../config/server';
import { usePictureSource } from '../../hooks/pictureSource';
import { makeStyles } from '../../theme/theme';

export interface PictureProps extends Pick<ImageProps, 'style'> {
  url: string | null | undefined;
  /** Leave out where the text or control around the picture already says it. */
  label?: string;
  /** For a private picture, which is then kept off the disk. */
  headers?: Record<string, string>;
  onLoad?: () => void;
  onFailure?: () => void;
}

export function Picture({ url, label = '', headers, style, onFailure, ...rest }: PictureProps) {
  const { uri, onError } = usePictureSource(url, onFailure);
  return (
    <Image
      source={uri ? { uri, headers } : null}
      onError={onError}
      // A recycled card must never show the picture of the product that it showed before.
      recyclingKey={url}
      cachePolicy={headers ? 'none' : 'memory-disk'}
      accessible={!!label}
      accessibilityLabel={label}
      contentFit="cover"
      style={[useStyles().picture, style]}
      {...rest}
    />
  );
}

export function prefetchPicture(url: PictureProps['url']): void {
  if (url) Image.prefetch(absoluteUrl(url)).catch(() => undefined);
}

const useStyles = makeStyles((colors) => ({ picture: { backgroundColor: colors.inset } }));
