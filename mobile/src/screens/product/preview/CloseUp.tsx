import { layerUrl } from '@giftshop/contract/personalization/picture-urls';
import { closeUpOf, wholeCanvas } from '@giftshop/contract/personalization/views';
import { palettes } from '@giftshop/contract/tokens/palette';
import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Picture } from '../../../components/primitives/Picture';
import { columnWidth } from '../../../theme/theme';
import { useForm } from '../form/context';
import { LivePreview } from './LivePreview';
import { captionHeight, StandingCaption } from './Standing';
import { ZoomButton } from './ZoomButton';

/** Leaves room for a field between it and the keyboard, on a small phone too. */
export const closeUpHeight = (windowHeight: number) =>
  Math.round(Math.min(200, Math.max(104, windowHeight * 0.21))) + captionHeight;

/** A strip that shows the print area while the form is filled in. */
export const CloseUp = memo(function CloseUp({ testID = 'close-up' }: { testID?: string }) {
  const { design, artwork } = useForm();
  const window = useWindowDimensions();
  const height = closeUpHeight(window.height) - captionHeight;
  const aspect = Math.min(window.width, columnWidth.narrow) / height;
  const view = useMemo(() => (design ? closeUpOf(design, aspect) : wholeCanvas), [design, aspect]);
  const size = useMemo(() => ({ height, width: (height * view.width) / view.height }), [height, view]);
  return (
    <>
      <View style={[styles.strip, { height }]}>
        {/* A tall print area leaves the sides bare, so the scene's colours fill them. */}
        {artwork && (
          <Picture url={layerUrl(artwork.blank, 'blank', 200)} blurRadius={24} style={styles.backdrop} />
        )}
        <LivePreview captioned view={view} style={size} testID={testID} />
        <ZoomButton />
      </View>
      <StandingCaption />
    </>
  );
});

const styles = StyleSheet.create({
  strip: { alignItems: 'center', overflow: 'hidden', backgroundColor: palettes.light.inset },
  backdrop: { position: 'absolute', top: -48, right: -48, bottom: -48, left: -48 },
});
