import type { Design } from '@giftshop/contract/personalization/design';
import { validateForMaking } from '@giftshop/contract/personalization/engine/makeable';
import { errorMessage, type FieldErrors } from '@giftshop/contract/personalization/errors';
import type { Field } from '@giftshop/contract/personalization/fields';
import { plainDesign } from '@giftshop/contract/personalization/plain-design';
import type { Artwork, Personalization } from '@giftshop/contract/personalization/schemas';
import { photoKeysOf } from '@giftshop/contract/personalization/values';
import type { Db } from '../../db/database';
import type { Visitor } from '../../shop/caller';
import { invalid } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { claimPhotos } from '../media/service';
import { fonts } from './fonts';
import { designOf } from './library';

/** A style as the catalogue has it now, with its product's fields and its site's locale. */
export interface Style {
  artwork: Artwork | null;
  fields: readonly Field[];
  locale: string;
}

type FrozenDesign = Style & { design: Design };

/** The style with its design written out. An order line keeps this copy, so later edits cannot change what is made. */
export async function freezeDesign(shop: Shop, db: Db, style: Style): Promise<FrozenDesign> {
  const { artwork, fields } = style;
  return { ...style, design: artwork ? await designOf(shop, db, artwork.designId) : plainDesign(fields) };
}

function refuse(errors: FieldErrors, { fields, locale }: FrozenDesign): void {
  const [first] = Object.entries(errors);
  if (!first) return;
  const [id, error] = first;
  // The other messages name what was typed; these two mean nothing away from their field.
  const vague = error.code === 'required' || error.code === 'unknownField';
  const label = vague ? `${fields.find((field) => field.id === id)?.label ?? id}: ` : '';
  throw invalid('invalidPersonalization', label + errorMessage(error, locale), { errors });
}

/**
 * The authority on a line's values: the fields' rules, the font, the fit and whose photos they are.
 * Refuses with each field's error in `details.errors`. Give it an order line's frozen design to check an edit.
 */
export async function checkPersonalization(
  shop: Shop,
  db: Db,
  owner: Visitor,
  style: Style | FrozenDesign,
  input: Personalization,
): Promise<{ values: Personalization; photoKeys: string[] }> {
  const frozen = 'design' in style ? style : await freezeDesign(shop, db, style);
  const { artwork, design, fields, locale } = frozen;
  const { values, errors } = validateForMaking(
    { fields, preset: artwork?.preset ?? {}, values: input, locale },
    design,
    fonts,
  );
  refuse(errors, frozen);

  const photoKeys = await claimPhotos(shop, db, owner, photoKeysOf(fields, values));
  const foreign = fields.filter((field) =>
    photoKeysOf([field], values).some((key) => !photoKeys.includes(key)),
  );
  refuse(Object.fromEntries(foreign.map(({ id }) => [id, { code: 'invalidPhoto' }])), frozen);
  return { values, photoKeys };
}
