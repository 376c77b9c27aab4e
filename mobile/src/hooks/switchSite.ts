import type { Site } from '@giftshop/contract/sites/schemas';
import { t } from 'i18next';
import { confirm } from '../store/overlays';
import { setSite } from '../store/site';
import { emptyCart } from './cartChanges';

/** Asks first, since the cart is emptied. Answers whether the site changed. */
export async function switchSite(site: Site): Promise<boolean> {
  const confirmed = await confirm({
    title: t('sites.switchTitle', { region: site.region }),
    message: t('sites.switchMessage'),
    confirmLabel: t('sites.switchConfirm'),
  });
  if (!confirmed) return false;
  emptyCart();
  setSite(site);
  return true;
}
