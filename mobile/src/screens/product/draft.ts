import type { Product, Variant } from '@giftshop/contract/catalog/schemas';
import { formValuesFor, unknownBirth } from '@giftshop/contract/personalization/person';
import type { Personalization } from '@giftshop/contract/personalization/schemas';
import { useEffect } from 'react';
import { draftOf, dropDraft, saveDraft } from '../../store/productDrafts';
import { chosenPerson } from '../../store/people';
import type { EntriesStore } from './form/state';

const openDraft = (productId: string) => draftOf(productId, chosenPerson()?.id);

/** The style of the draft, else the one that was linked to, else the first that can be had. */
export function openingStyleId({ id, variants }: Product, linkedId: string | undefined): string | undefined {
  const available = (variantId: string | undefined) =>
    variants.find((variant) => variant.id === variantId && variant.stock !== 0)?.id;
  return available(openDraft(id)?.variantId) ?? linkedId ?? variants.find(({ stock }) => stock !== 0)?.id;
}

/** The draft. If it was begun with nobody chosen, the chosen person's name replaces its own. */
export function openingValues({ id, fields }: Product, { artwork }: Variant): Personalization {
  const draft = openDraft(id);
  const person = chosenPerson();
  if (!person || draft?.personId === person.id) return draft?.values ?? {};
  const theirs = formValuesFor(person, fields, artwork?.preset);
  const born = Object.keys(theirs).length > 0 ? unknownBirth : {};
  return { ...draft?.values, ...born, ...theirs };
}

/** Saves each change as it is made, so that nothing depends on how the screen is left. */
export function useKeepDraft(store: EntriesStore, { productId, id: variantId }: Variant): void {
  useEffect(() => {
    const save = () =>
      saveDraft({ productId, variantId, values: store.getState().values, personId: chosenPerson()?.id });
    const draft = openDraft(productId);
    if (draft && draft.personId === chosenPerson()?.id) saveDraft({ ...draft, variantId });
    const unsubscribe = store.subscribe((now, before) => now.values === before.values || save());
    return () => {
      // The last key may not have been told yet.
      store.tell();
      unsubscribe();
    };
  }, [store, productId, variantId]);
}

/** Other people's drafts of the product stay. */
export const finishDraft = (productId: string) => dropDraft(productId, chosenPerson()?.id);
