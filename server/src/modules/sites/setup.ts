import type { Site } from '@giftshop/contract/sites/schemas';
import type { CategoryList, NewSite, SiteChange } from '@giftshop/contract/sites/staff-schemas';
import type { Db } from '../../db/database';
import { conflict } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { categoriesStillInUse, replaceCategories } from './category-repository';
import { insertSite, raiseRevision, updateSite } from './repository';
import { allSites, refreshSites, siteOf } from './service';
import { starterCategories } from './starter-categories';

/** Answers false if the id is taken. */
export async function addSiteWithCategories(tx: Db, site: Site, sort: number): Promise<boolean> {
  const added = await insertSite(tx, { ...site, sort });
  if (added) await replaceCategories(tx, site.id, starterCategories(site));
  return added;
}

/** It starts with one free method to its own country, for staff to adjust under Delivery. */
export async function createSite(shop: Shop, given: NewSite): Promise<Site> {
  const countries = [given.locale.slice(-2)];
  const site = {
    ...given,
    shippingMethods: [
      { id: 'standard', name: 'Standard', fee: 0, freeAbove: null, minDays: 3, maxDays: 5, countries },
    ],
    closedDates: [],
    cutOffHour: null,
    extraProductionDays: 0,
    christmasDeadlineDay: 24,
  };
  const added = await shop.db.transaction((tx) => addSiteWithCategories(tx, site, allSites(shop).length));
  if (!added) throw conflict('siteTaken', `There is a site "${site.id}" already.`);
  await refreshSites(shop);
  return site;
}

async function changeCatalogue(shop: Shop, siteId: string, change: (tx: Db) => Promise<void>): Promise<Site> {
  await shop.db.transaction(async (tx) => {
    await raiseRevision(tx, siteOf(shop, siteId).id, 'catalogRevision');
    await change(tx);
  });
  await refreshSites(shop);
  return siteOf(shop, siteId);
}

export const changeSite = (shop: Shop, siteId: string, change: SiteChange) =>
  changeCatalogue(shop, siteId, (tx) => updateSite(tx, siteId, change));

export const setCategories = (shop: Shop, siteId: string, { categories }: CategoryList) =>
  changeCatalogue(shop, siteId, async (tx) => {
    const [used] = await categoriesStillInUse(tx, siteId, categories);
    if (used) throw conflict('categoryInUse', `"${used.name}" still has products. Move them first.`);
    await replaceCategories(tx, siteId, categories);
  });
