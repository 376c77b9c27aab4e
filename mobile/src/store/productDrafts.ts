import type { Personalization } from '@giftshop/contract/personalization/schemas';
import { createPersistedStore } from './persisted';
import { onShopperLeft } from './session';

const maxDrafts = 30;
/** A pasted novel must not fill the storage. No value this long could be ordered. */
const maxValueLength = 2000;

export interface Draft {
  productId: string;
  variantId: string;
  values: Personalization;
  /** Whom the shopper was shopping for. */
  personId: string | undefined;
}

/** Forms that were begun and not added to the cart, newest first. */
const useDrafts = createPersistedStore('productDrafts', { drafts: [] as Draft[] });

onShopperLeft(() => useDrafts.setState({ drafts: [] }));

const draftsBut = (productId: string) =>
  useDrafts.getState().drafts.filter((draft) => draft.productId !== productId);

export const draftOf = (productId: string) =>
  useDrafts.getState().drafts.find((draft) => draft.productId === productId);

export function saveDraft(draft: Draft): void {
  const entries = Object.entries(draft.values).map(([id, value]) => [id, value.slice(0, maxValueLength)]);
  const bounded = { ...draft, values: Object.fromEntries(entries) };
  useDrafts.setState({ drafts: [bounded, ...draftsBut(draft.productId)].slice(0, maxDrafts) });
}

export const dropDraft = (productId: string) => useDrafts.setState({ drafts: draftsBut(productId) });
