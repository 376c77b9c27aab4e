import { space, touchTarget } from '@giftshop/contract/tokens/scale';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { BackButton } from '../../components/layout/Header';
import { IconButton } from '../../components/primitives/IconButton';
import { Text } from '../../components/primitives/Text';
import { HeartButton } from '../../components/wishlist/HeartButton';
import { absoluteUrl } from '../../config/server';
import { shareLink } from '../../services/device/sharing';
import { toast } from '../../store/overlays';
import { hairline, makeStyles } from '../../theme/theme';

export const topBarHeight = touchTarget + space.xs;

export interface Shown {
  productId: string;
  variantId: string;
  title: string;
}

/** The link names the product and its style, and nothing that the shopper has typed. */
function ShareButton({ productId, variantId, title }: Shown) {
  const { t } = useTranslation();
  const url = absoluteUrl(
    `/product/${encodeURIComponent(productId)}?variantId=${encodeURIComponent(variantId)}`,
  );
  const share = () =>
    shareLink(title, url).then(
      (outcome) => outcome === 'copied' && toast(t('wishlist.linkCopied')),
      () => toast(t('product.shareFailed'), { tone: 'danger' }),
    );
  return <IconButton icon={Share} variant="floating" label={t('product.share')} onPress={share} />;
}

export function ProductActions(shown: Shown) {
  return (
    <>
      <HeartButton productId={shown.productId} variantId={shown.variantId} />
      <ShareButton {...shown} />
    </>
  );
}

/** Round buttons over the gallery. The bar behind them fades in with `opacity`. */
export function TopBar({
  opacity,
  ...shown
}: Shown & { opacity: Animated.AnimatedInterpolation<number> | number }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.ground, { opacity }]}>
        <Text weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {shown.title}
        </Text>
      </Animated.View>
      <View style={styles.back}>
        <BackButton variant="floating" />
      </View>
      <ProductActions {...shown} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: topBarHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    pointerEvents: 'box-none',
  },
  ground: {
    justifyContent: 'center',
    paddingLeft: touchTarget + space.sm,
    paddingRight: 2 * touchTarget + space.sm,
    borderBottomWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  back: { marginRight: 'auto' },
}));
