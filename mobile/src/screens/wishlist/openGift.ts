import type { Site } from '@giftshop/contract/sites/schemas';
import { switchSite } from '../../hooks/switchSite';
import { openProduct } from '../../navigation/root';
import type { StackParams } from '../../navigation/routes';
import { setSite, useSiteStore } from '../../store/site';

/** A gift is bought on its own site, so one from elsewhere opens only after switching there. */
export async function openGift(site: Site | undefined, params: StackParams['Product']): Promise<void> {
  const current = useSiteStore.getState().site;
  if (site && !current) setSite(site);
  else if (site && site.id !== current?.id && !(await switchSite(site))) return;
  openProduct(params);
}
