import type { Design } from '@giftshop/contract/personalization/design';
import { canvasSize } from '@giftshop/contract/personalization/limits';
import type { Box, Shape } from '@giftshop/contract/personalization/engine/shapes';
import { blankLayers, layerUrl, type PictureWidth } from '@giftshop/contract/personalization/picture-urls';
import type { DesignValues } from '@giftshop/contract/personalization/values';
import { wholeCanvas } from '@giftshop/contract/personalization/views';
import { palettes } from '@giftshop/contract/tokens/palette';
import { memo, useMemo, useReducer, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDrawing } from '../../hooks/drawing';
import { usePhotos } from '../../hooks/media';
import { Picture, prefetchPicture } from '../primitives/Picture';
import { Drawing, type Follow } from './Drawing';

export const prefetchBlank = (blank: string) =>
  blankLayers.forEach((layer) => prefetchPicture(layerUrl(blank, layer)));

type LayerProps = Box & { url: string; onLoad?: () => void };

const Layer = memo(function Layer({ url, onLoad, x, y, width, height }: LayerProps) {
  const place = {
    left: `${((width / 2 - x) / width) * 100}%`,
    top: `${((height / 2 - y) / height) * 100}%`,
    width: `${(canvasSize / width) * 100}%`,
    height: `${(canvasSize / height) * 100}%`,
  } as const;
  return <Picture url={url} onLoad={onLoad} style={[styles.layer, place]} />;
});

const withoutExamplePhotos = ({ areas }: Design): Design => ({
  areas: areas.map((area) => ({
    ...area,
    slots: area.slots.map((slot) => (slot.kind === 'photo' ? { ...slot, example: undefined } : slot)),
  })),
});

export interface PreviewProps {
  /** Undefined while it loads. */
  design: Design | undefined;
  /** Without one, the design is drawn on paper. */
  blank: string | undefined;
  values: DesignValues;
  /** Brings newer values while they are being typed. */
  follow?: Follow<DesignValues>;
  photoKeys: readonly string[];
  /** Fills an empty photo slot with the shop's example, which is never made. */
  examplePhotos?: boolean;
  view?: Box;
  pictureWidth?: PictureWidth;
  label: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  /** Lies over the preview until it has first been drawn in full. */
  cover?: ReactNode;
  /** Lies over the preview from then on. */
  children?: ReactNode;
}

/** The product as it will be made: the blank, the shapes that the workshop gets, and the light on them. */
export function Preview({
  design,
  blank,
  values,
  follow,
  photoKeys,
  examplePhotos,
  view = wholeCanvas,
  pictureWidth,
  label,
  style,
  testID,
  cover,
  children,
}: PreviewProps) {
  const drawn = useMemo(
    () => (design && !examplePhotos ? withoutExamplePhotos(design) : design),
    [design, examplePhotos],
  );
  const photos = usePhotos(photoKeys, pictureWidth);
  const { draw, ...drawing } = useDrawing(drawn, values, photos);
  const followShapes = useMemo(
    (): Follow<readonly Shape[]> | undefined => follow && ((show) => follow((newer) => show(draw(newer)))),
    [follow, draw],
  );
  const [blankArrived, onBlankLoad] = useReducer(() => true, false);
  const lettered = drawing.complete && (blankArrived || !blank);
  const complete = lettered && photoKeys.every((key) => photos[key]);
  const [revealed, setRevealed] = useState(false);
  if (lettered && !revealed) setRevealed(true);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      aria-busy={!complete}
      testID={testID}
      style={[styles.frame, { aspectRatio: view.width / view.height }, style]}
    >
      {!!blank && <Layer url={layerUrl(blank, 'blank', pictureWidth)} onLoad={onBlankLoad} {...view} />}
      <Drawing shapes={drawing.shapes} follow={followShapes} view={view} />
      {!!blank && <Layer url={layerUrl(blank, 'lighting', pictureWidth)} {...view} />}
      {revealed || !cover ? children : cover}
    </View>
  );
}

const styles = StyleSheet.create({
  // The inks are the product's, so their ground stays light in the dark scheme, also under a blank that fails.
  frame: { overflow: 'hidden', backgroundColor: palettes.light.inset },
  layer: { position: 'absolute', backgroundColor: 'transparent' },
});
