import type { Variant } from '@giftshop/contract/catalog/schemas';
import { pictureUrls } from '@giftshop/contract/personalization/picture-urls';
import { closeUpOf } from '@giftshop/contract/personalization/views';
import { radius, space, touchTarget } from '@giftshop/contract/tokens/scale';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../../components/primitives/Icon';
import { Picture } from '../../../components/primitives/Picture';
import { Tappable } from '../../../components/primitives/Tappable';
import { Text } from '../../../components/primitives/Text';
import { makeStyles } from '../../../theme/theme';
import { useForm } from '../form/context';
import { LivePreview } from './LivePreview';
import { ZoomButton } from './ZoomButton';

interface Props {
  title: string;
  variant: Variant;
  size: number;
}

/** The live preview and its close-up take the place of the drawn examples; the shop's photographs follow. */
export const Gallery = memo(function Gallery({ title, variant: { artwork, imageUrls }, size }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { design } = useForm();
  const scroller = useRef<ScrollView>(null);
  const [reached, setReached] = useState(0);
  const [swiped, setSwiped] = useState(false);
  const closeUp = useMemo(() => design && closeUpOf(design, 1), [design]);
  const square = useMemo(() => ({ width: size, height: size }), [size]);

  const drawn = artwork ? pictureUrls(artwork) : [];
  const photographs = imageUrls.filter((url) => !drawn.includes(url));
  const count = drawn.length + photographs.length;
  const page = Math.min(reached, count - 1);
  return (
    <View style={[square, styles.gallery]}>
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          setReached(Math.round(contentOffset.x / size));
          setSwiped(contentOffset.x > 0);
        }}
      >
        {artwork && <LivePreview style={square} testID="live-preview" />}
        {/* Out of sight it would double the work of each keystroke. */}
        {artwork && <View style={square}>{swiped && <LivePreview view={closeUp} style={square} />}</View>}
        {photographs.map((url) => (
          <Picture key={url} url={url} label={title} style={square} />
        ))}
      </ScrollView>
      {page < drawn.length && artwork && <ZoomButton />}
      {count > 1 && (
        <Tappable
          label={t('product.nextPicture', { page: page + 1, pages: count })}
          onPress={() => scroller.current?.scrollTo({ x: ((page + 1) % count) * size })}
          style={[styles.counterTarget, page < drawn.length && styles.besideZoom]}
        >
          <View style={styles.counter}>
            <Text
              variant="caption"
              weight="semibold"
              maxFontSizeMultiplier={1.3}
            >{`${page + 1}/${count}`}</Text>
            <Icon icon={ChevronRight} size={12} />
          </View>
        </Tappable>
      )}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  gallery: { backgroundColor: colors.inset },
  counterTarget: {
    position: 'absolute',
    right: space.xs,
    bottom: 4,
    height: touchTarget,
    justifyContent: 'center',
  },
  besideZoom: { right: touchTarget + space.xs },
  counter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    paddingLeft: 10,
    paddingRight: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
