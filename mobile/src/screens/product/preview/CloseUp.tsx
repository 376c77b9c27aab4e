import { closeUpOf, wholeCanvas } from '@giftshop/contract/personalization/views';
import { radius, space } from '@giftshop/contract/tokens/scale';
import { memo, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { columnWidth, makeStyles } from '../../../theme/theme';
import { useForm } from '../form/context';
import { LivePreview } from './LivePreview';
import { captionHeight, StandingCaption } from './Standing';
import { ZoomButton } from './ZoomButton';

/** Leaves room for a field between it and the keyboard, on a small phone too. */
export const closeUpHeight = (windowHeight: number) =>
  Math.round(Math.min(200, Math.max(104, windowHeight * 0.21))) + captionHeight;

/** A strip that shows the print area while the form is filled in. */
export const CloseUp = memo(function CloseUp({ testID = 'close-up' }: { testID?: string }) {
  const styles = useStyles();
  const { design } = useForm();
  const window = useWindowDimensions();
  const height = closeUpHeight(window.height) - captionHeight;
  const aspect = Math.min(window.width, columnWidth.narrow) / height;
  const view = useMemo(() => (design ? closeUpOf(design, aspect) : wholeCanvas), [design, aspect]);
  const size = useMemo(() => {
    const shape = view.width / view.height;
    if (shape > aspect * 0.99) return { height, width: height * shape };
    // A tall print area cannot fill the strip, so it stands in it as a card.
    const inset = height - space.xs;
    return { height: inset, width: inset * shape, borderRadius: radius.md, marginTop: space.xs };
  }, [height, view, aspect]);
  return (
    <>
      <View style={[styles.strip, { height }]}>
        <LivePreview captioned view={view} style={size} testID={testID} />
        <ZoomButton />
      </View>
      <StandingCaption />
    </>
  );
});

const useStyles = makeStyles((colors) => ({
  strip: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));
