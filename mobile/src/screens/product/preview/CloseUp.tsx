import type { Box } from '@giftshop/contract/personalization/engine/shapes';
import { closeUpOf, readingViewOf, wholeCanvas } from '@giftshop/contract/personalization/views';
import { radius, space, touchTarget } from '@giftshop/contract/tokens/scale';
import { memo, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { columnWidth, makeStyles } from '../../../theme/theme';
import { useForm } from '../form/context';
import { LivePreview } from './LivePreview';
import { captionHeight, StandingCaption } from './Standing';
import { ZoomButton } from './ZoomButton';

/** Leaves room for a field between it and the keyboard, on a small phone too. */
export const closeUpHeight = (windowHeight: number) =>
  Math.round(Math.min(200, Math.max(104, windowHeight * 0.21))) + captionHeight;

/** A tall print area cannot fill the strip, so it stands in it as a card, clear of the zoom button. */
const besideCard = touchTarget + space.xs;

const fills = (view: Box, aspect: number) => view.width / view.height > aspect * 0.99;

function useView(width: number, height: number): Box {
  const { store, design, drawnOf } = useForm();
  return useStore(
    store,
    useShallow(({ typingIn, values }) => {
      if (!design) return wholeCanvas;
      const viewAt = (aspect: number) =>
        typingIn ? readingViewOf(design, aspect, typingIn, drawnOf(values)) : closeUpOf(design, aspect);
      const view = viewAt(width / height);
      return fills(view, width / height) ? view : viewAt((width - 2 * besideCard) / (height - space.xs));
    }),
  );
}

/** A strip that shows the print area while the form is filled in, and small text as it is typed. */
export const CloseUp = memo(function CloseUp({ testID = 'close-up' }: { testID?: string }) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const width = Math.min(window.width, columnWidth.narrow);
  const height = closeUpHeight(window.height) - captionHeight;
  const view = useView(width, height);
  const size = useMemo(() => {
    const shape = view.width / view.height;
    if (fills(view, width / height)) return { height, width: height * shape };
    const inset = height - space.xs;
    return { height: inset, width: inset * shape, borderRadius: radius.md, marginTop: space.xs };
  }, [width, height, view]);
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
