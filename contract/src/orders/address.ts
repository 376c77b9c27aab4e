import { z } from 'zod';

export const addressProblems = {
  required: 'This is required',
  tooLong: 'This is too long',
  hiddenCharacter: 'Remove the line break or hidden character',
  postcode: 'This is not a postcode of that country',
  phone: 'This is not a phone number',
  country: 'Use a two-letter country code, such as US',
};

const postcodes: Record<string, RegExp> = {
  AT: /^\d{4}$/,
  AU: /^\d{4}$/,
  CA: /^[A-Z]\d[A-Z] ?\d[A-Z]\d$/i,
  DE: /^\d{5}$/,
  GB: /^[A-Z]{1,2}\d[A-Z\d]? *\d[A-Z]{2}$/i,
  US: /^\d{5}([- ]?\d{4})?$/,
};

const text = (max: number) =>
  z
    .string()
    .trim()
    .max(max, addressProblems.tooLong)
    .regex(/^[^\p{Cc}\p{Cs}]*$/u, addressProblems.hiddenCharacter);
const requiredText = (max: number) => text(max).min(1, addressProblems.required);

// A number pasted from a phone's contacts comes wrapped in direction marks.
const isPhoneNumber = (value: string) =>
  /^[\d\s+()./\p{Pd}\p{Cf}x]*$/u.test(value) && value.replace(/\D/g, '').length >= 5;

const addressFields = z.object({
  name: requiredText(100),
  lines: z
    .array(text(100))
    .max(4)
    .refine(([street]) => Boolean(street), { path: [0], message: addressProblems.required }),
  city: requiredText(80),
  /** The state or province, where a country has them. */
  region: text(60).default(''),
  postcode: requiredText(16),
  country: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, addressProblems.country),
  phone: text(32)
    .refine((value) => value === '' || isPhoneNumber(value), addressProblems.phone)
    .default(''),
});

/** An address as typed. The checkout form and the server both run it. */
export const addressSchema = addressFields.refine(
  ({ postcode, country }) => postcode === '' || (postcodes[country]?.test(postcode) ?? true),
  { path: ['postcode'], message: addressProblems.postcode },
);
export type Address = z.infer<typeof addressSchema>;

/** An address that the shop holds. It is not checked again, so a later rule cannot hide an old order. */
export const heldAddressSchema = z.object({
  name: z.string(),
  lines: z.array(z.string()),
  city: z.string(),
  region: z.string(),
  postcode: z.string(),
  country: z.string(),
  phone: z.string(),
});

export const savedAddressSchema = heldAddressSchema.extend({ id: z.uuid() });
export type SavedAddress = z.infer<typeof savedAddressSchema>;

const townFirst = ['AU', 'CA', 'GB', 'IE', 'NZ', 'US'];

/** As written on a parcel, without the country. */
export function addressLines({ name, lines, city, region, postcode, country }: Address): string[] {
  const town = townFirst.includes(country) ? [city, region, postcode] : [postcode, city, region];
  return [name, ...lines, town.filter(Boolean).join(' ')].filter(Boolean);
}
