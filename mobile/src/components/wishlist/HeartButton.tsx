import Heart from 'lucide-react-native/icons/heart';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { addToWishlist, removeFromWishlist } from '../../hooks/wishlist';
import { openSignIn } from '../../navigation/root';
import { useIsSaved } from '../../store/hearts';
import { useSession } from '../../store/session';
import { IconButton } from '../primitives/IconButton';

interface Props {
  productId: string;
  variantId?: string;
  /** Tells one heart from the others in a list, for a screen reader. */
  title?: string;
  variant?: 'floating' | 'plain';
  style?: StyleProp<ViewStyle>;
}

/** Has no state of its own, so a recycled card cannot inherit a heart. */
export const HeartButton = memo(function HeartButton({
  productId,
  variantId,
  title,
  variant = 'floating',
  style,
}: Props) {
  const { t } = useTranslation();
  const saved = useIsSaved(productId);
  const action = t(saved ? 'wishlist.remove' : 'wishlist.add');

  function toggle() {
    if (!useSession.getState().token) openSignIn({ saveProductId: productId, saveVariantId: variantId });
    else void (saved ? removeFromWishlist(productId) : addToWishlist(productId, variantId));
  }

  return (
    <IconButton
      icon={Heart}
      variant={variant}
      color={saved ? 'danger' : 'ink'}
      filled={saved}
      label={title ? `${action}: ${title}` : action}
      onPress={toggle}
      style={style}
    />
  );
});
