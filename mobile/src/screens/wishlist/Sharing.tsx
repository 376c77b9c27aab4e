import { space } from '@giftshop/contract/tokens/scale';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/primitives/Button';
import { IconButton } from '../../components/primitives/IconButton';
import { Notice } from '../../components/primitives/Notice';
import { Sheet } from '../../components/primitives/Sheet';
import { TextField } from '../../components/primitives/TextField';
import { useShareWishlist, useStopSharing } from '../../hooks/wishlist';
import { shareLink } from '../../services/device/sharing';
import { confirm, toast } from '../../store/overlays';
import { useCramped } from '../../theme/textRoom';

const inLineWithCards = { marginRight: space.xs };

export function ShareButton() {
  const { t } = useTranslation();
  const link = useShareWishlist();
  const cramped = useCramped();
  const [toCopyByHand, setToCopyByHand] = useState('');

  async function offer({ url }: { url: string }) {
    try {
      if ((await shareLink(t('wishlist.shareMessage'), url)) === 'copied') toast(t('wishlist.linkCopied'));
    } catch {
      // Safari allows neither the sheet nor the clipboard once the tap is a moment old.
      setToCopyByHand(url);
    }
  }

  const share = {
    label: t('wishlist.share'),
    icon: Share,
    onPress: () => link.mutate(undefined, { onSuccess: offer }),
  };
  return (
    <>
      {cramped ? (
        <IconButton {...share} disabled={link.isPending} />
      ) : (
        <Button {...share} variant="secondary" size="small" busy={link.isPending} style={inLineWithCards} />
      )}
      <Sheet visible={!!toCopyByHand} title={t('wishlist.share')} onClose={() => setToCopyByHand('')}>
        <TextField label={t('wishlist.copyLink')} value={toCopyByHand} readOnly selectTextOnFocus />
      </Sheet>
    </>
  );
}

export function SharedNotice() {
  const { t } = useTranslation();
  const stop = useStopSharing();

  async function askToStop() {
    const confirmed = await confirm({
      title: t('wishlist.stopTitle'),
      message: t('wishlist.stopMessage'),
      confirmLabel: t('wishlist.stopSharing'),
      destructive: true,
    });
    if (confirmed) stop.mutate();
  }

  return (
    <Notice icon={Link} message={t('wishlist.shared')}>
      <Button
        label={t('wishlist.stopSharing')}
        variant="secondary"
        size="small"
        busy={stop.isPending}
        onPress={askToStop}
      />
    </Notice>
  );
}
