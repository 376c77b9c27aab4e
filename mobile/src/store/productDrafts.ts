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

/** Forms that were begun and not added to the cart, newest first: one for each product and person. */
const useDrafts = createPersistedStore('productDrafts', { drafts: [] as Draft[] });

onShopperLeft(() => useDrafts.setState({ drafts: [] }));

const draftsBut = (productId: string, personId: string | undefined) =>
  useDrafts.getState().drafts.filter((draft) => draft.productId !== productId || draft.personId !== personId);

/** The draft that was begun for this person, else the one that was begun for nobody. */
export function draftOf(productId: string, personId?: string): Draft | undefined {
  const drafts = useDrafts.getState().drafts.filter((draft) => draft.productId === productId);
  return drafts.find((draft) => draft.personId === personId) ?? drafts.find((draft) => !draft.personId);
}

export function saveDraft(draft: Draft): void {
  const entries = Object.entries(draft.values).map(([id, value]) => [id, value.slice(0, maxValueLength)]);
  const bounded = { ...draft, values: Object.fromEntries(entries) };
  useDrafts.setState({
    drafts: [bounded, ...draftsBut(draft.productId, draft.personId)].slice(0, maxDrafts),
  });
}

export const dropDraft = (productId: string, personId?: string) =>
  useDrafts.setState({ drafts: draftsBut(productId, personId) });
