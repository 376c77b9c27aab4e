import { radius, space } from '@giftshop/contract/tokens/scale';
import { useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  Animated,
  Platform,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { columnWidth, hairline, makeStyles } from '../../theme/theme';
import { closeUpHeight } from './preview/CloseUp';
import { OutOfSight } from './preview/LivePreview';
import { ProductActions, TopBar, topBarHeight, type Shown } from './TopBar';
import { useKeyboardCrowds } from './useKeyboardCrowds';

const twoColumnsFrom = 820;

/** How the page is laid out in this window. */
export function useMeasures() {
  const { width, height } = useWindowDimensions();
  const wide = width >= twoColumnsFrom;
  const besideDetails = Math.min(Math.min(width, columnWidth.wide) * 0.52, Math.max(240, height - 100));
  return {
    wide,
    gallerySize: Math.floor(wide ? besideDetails : Math.min(width, columnWidth.narrow)),
    /** By the bar and the close-up, once the gallery has scrolled away. */
    covered: wide ? 0 : topBarHeight + closeUpHeight(height),
  };
}

interface Props {
  shown: Shown;
  gallery: ReactNode;
  /** Down to the end of the form. */
  children: ReactNode;
  below?: ReactNode;
  /** Takes over from the gallery for as long as the form is in sight. */
  closeUp?: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  contentRef?: Ref<View>;
}

/** One tree serves both widths, so that turning the phone keeps the focus, an open sheet and a running upload. */
export function ProductLayout({
  shown,
  gallery,
  children,
  below,
  closeUp,
  footer,
  scrollRef,
  contentRef,
}: Props) {
  const styles = useStyles();
  const { wide, gallerySize, covered } = useMeasures();
  const [scrolled] = useState(() => new Animated.Value(0));
  const [docked, setDocked] = useState(false);
  const formEnd = useRef(Infinity);
  const dockAt = Math.max(1, gallerySize - covered);

  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { y: scrolled } } }], {
        useNativeDriver: Platform.OS !== 'web',
        listener: ({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>) =>
          setDocked(contentOffset.y >= dockAt && contentOffset.y + covered < formEnd.current),
      }),
    [scrolled, dockAt, covered],
  );
  const opacity = useMemo(
    () =>
      scrolled.interpolate({
        inputRange: [dockAt * 0.75, dockAt],
        outputRange: [0, 1],
        extrapolate: 'clamp',
      }),
    [scrolled, dockAt],
  );

  return (
    <Screen
      wide={wide}
      header={wide ? undefined : null}
      actions={<ProductActions {...shown} />}
      scroll={false}
      footer={!wide && footer}
      footerAway={useKeyboardCrowds()}
    >
      {/* First in the reading order, though it lies on top. */}
      {!wide && (
        <View style={styles.overlay}>
          <TopBar opacity={opacity} {...shown} />
          {docked && <View style={styles.dock}>{closeUp}</View>}
        </View>
      )}
      <View style={[styles.fill, wide && styles.columns]}>
        {wide && <View style={styles.gallery}>{gallery}</View>}
        <View style={[styles.fill, wide && styles.details]}>
          <Animated.ScrollView
            ref={scrollRef}
            style={Platform.select<object>({ web: { scrollPaddingTop: covered } })}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onScroll={onScroll}
          >
            <View
              ref={contentRef}
              collapsable={false}
              onLayout={({ nativeEvent }) => (formEnd.current = nativeEvent.layout.height)}
            >
              {!wide && <OutOfSight value={docked}>{gallery}</OutOfSight>}
              {children}
            </View>
            {below}
          </Animated.ScrollView>
          {wide && footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  overlay: { zIndex: 1 },
  dock: { position: 'absolute', top: topBarHeight, left: 0, right: 0 },
  fill: { flex: 1 },
  columns: { flexDirection: 'row', gap: space.lg, padding: space.md },
  gallery: { alignSelf: 'flex-start', overflow: 'hidden', borderRadius: radius.lg },
  details: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: hairline,
    borderColor: colors.border,
  },
  footer: {
    gap: space.xs,
    padding: space.md,
    borderTopWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
