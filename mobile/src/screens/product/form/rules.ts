import type { Design } from '@giftshop/contract/personalization/design';
import { validateForMaking } from '@giftshop/contract/personalization/engine/makeable';
import type { Fonts } from '@giftshop/contract/personalization/engine/run';
import { isStyling, optionsOf, type Field } from '@giftshop/contract/personalization/fields';
import type { Artwork, Personalization } from '@giftshop/contract/personalization/schemas';
import { validateFields, type Validation } from '@giftshop/contract/personalization/validate';
import {
  previewValues,
  type DesignValues,
  type Personalized,
} from '@giftshop/contract/personalization/values';

export interface Subject {
  fields: readonly Field[];
  artwork: Artwork | null;
  /** Undefined while it loads. */
  design: Design | undefined;
  locale: string;
}

/** No field takes more, and a pasted page would only slow the drawing. */
const longestDrawn = 600;

/** The rules of one style of a product. */
export function rulesOf({ fields, artwork, design, locale }: Subject) {
  const preset = artwork?.preset ?? {};

  /** A font, colour or material follows the style until the shopper chooses one. */
  function valueOf(field: Field, values: Personalization): string {
    const given = Object.hasOwn(values, field.id) ? values[field.id] : undefined;
    const standard = isStyling(field) && optionsOf(field)?.find((option) => option === preset[field.id]);
    return given || standard || '';
  }

  const personalize = (values: Personalization): Personalized => ({
    fields,
    preset,
    locale,
    values: Object.fromEntries(fields.map((field) => [field.id, valueOf(field, values)])),
  });

  function drawnOf(entered: Personalization): DesignValues {
    const bounded = fields.map((field) => [field.id, valueOf(field, entered).slice(0, longestDrawn)]);
    return previewValues({ fields, preset, locale, values: Object.fromEntries(bounded) });
  }

  // Every field asks after every keystroke.
  let last: { values: Personalization; fonts: Fonts; result: Validation } | undefined;
  function check(values: Personalization, fonts: Fonts): Validation {
    if (last?.values === values && last.fonts === fonts) return last.result;
    const personalized = personalize(values);
    const result = design
      ? validateForMaking(personalized, design, fonts)
      : validateFields(fields, personalized.values);
    last = { values, fonts, result };
    return result;
  }

  return { preset, valueOf, personalize, drawnOf, check };
}
