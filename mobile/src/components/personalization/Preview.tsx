import type { Design } from '@giftshop/contract/personalization/design';
import { CANVAS } from '@giftshop/contract/personalization/limits';
import type { Box } from '@giftshop/contract/personalization/engine/shapes';
import { layerUrl, type PictureWidth } from '@giftshop/contract/personalization/picture-urls';
import type { DesignValues } from '@giftshop/contract/personalization/values';
import { wholeCanvas } from '@giftshop/contract/personalization/views';
import { palettes } from '@giftshop/contract/tokens/palette';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDrawing } from '../../hooks/drawing';
import { usePhotos } from '../../hooks/media';
import { Picture } from '../primitives/Picture';
import { Drawing } from './Drawing';

const Layer = memo(function Layer({ url, x, y, width, height }: Box & { url: string }) {
  const place = {
    left: `${((width / 2 - x) / width) * 100}%`,
    top: `${((height / 2 - y) / height) * 100}%`,
    width: `${(CANVAS / width) * 100}%`,
    height: `${(CANVAS / height) * 100}%`,
  } as const;
  return <Picture url={url} style={[styles.layer, place]} />;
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
  photoKeys: readonly string[];
  /** Fills an empty photo slot with the shop's example, which is never made. */
  examplePhotos?: boolean;
  view?: Box;
  pictureWidth?: PictureWidth;
  label: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  /** Lies over the preview for as long as a part of it is missing. */
  whileIncomplete?: ReactNode;
}

/** The product as it will be made: the blank, the shapes that the workshop gets, and the light on them. */
export function Preview({
  design,
  blank,
  values,
  photoKeys,
  examplePhotos,
  view = wholeCanvas,
  pictureWidth,
  label,
  style,
  testID,
  whileIncomplete,
}: PreviewProps) {
  const drawn = useMemo(
    () => (design && !examplePhotos ? withoutExamplePhotos(design) : design),
    [design, examplePhotos],
  );
  const photos = usePhotos(photoKeys, pictureWidth);
  const drawing = useDrawing(drawn, values, photos);
  const complete = drawing.complete && photoKeys.every((key) => photos[key]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      aria-busy={!complete}
      testID={testID}
      style={[styles.frame, { aspectRatio: view.width / view.height }, !blank && styles.paper, style]}
    >
      {!!blank && <Layer url={layerUrl(blank, 'blank', pictureWidth)} {...view} />}
      <Drawing shapes={drawing.shapes} view={view} />
      {!!blank && <Layer url={layerUrl(blank, 'lighting', pictureWidth)} {...view} />}
      {!complete && whileIncomplete}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  // The inks are the product's, so their ground stays light in the dark scheme.
  paper: { backgroundColor: palettes.light.inset },
  layer: { position: 'absolute', backgroundColor: 'transparent' },
});
