import { addressProblems, addressSchema, type Address } from '@giftshop/contract/orders/address';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { t } from 'i18next';
import { useState } from 'react';

const toValues = ({
  lines: [street = '', ...others],
  name,
  city,
  region,
  postcode,
  country,
  phone,
}: Address) => ({
  name,
  street,
  extra: others.join(', '),
  city,
  region,
  postcode,
  country,
  phone,
});
export type AddressValues = ReturnType<typeof toValues>;

const toAddress = ({ street, extra, ...rest }: AddressValues): Address => ({
  ...rest,
  lines: [street, extra],
});

export const blankAddress = (country: string): Address => ({
  name: '',
  lines: [],
  city: '',
  region: '',
  postcode: '',
  country,
  phone: '',
});

const problemCodes = Object.keys(addressProblems) as (keyof typeof addressProblems)[];

function check({ value }: { value: AddressValues }) {
  const issues = addressSchema.safeParse(toAddress(value)).error?.issues;
  if (!issues) return undefined;
  // Reversed, so that a field keeps the first of its problems.
  const worded = [...issues]
    .reverse()
    .map(({ path: [field, line], message }) => [
      field === 'lines' ? (line === 1 ? 'extra' : 'street') : field,
      t(`checkout.problems.${problemCodes.find((code) => addressProblems[code] === message) ?? 'required'}`),
    ]);
  return { fields: Object.fromEntries(worded) };
}

interface Handlers {
  onValid: (address: Address) => void;
  onInvalid?: () => void;
  onEdit?: (address: Address) => void;
}

/** The server's own rules, shown from the first try on and then as the shopper types. */
export function useAddressForm(initial: Address, { onValid, onInvalid, onEdit }: Handlers) {
  const [defaultValues] = useState(() => toValues(initial));
  return useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: check },
    listeners: { onChange: ({ formApi }) => onEdit?.(toAddress(formApi.state.values)) },
    onSubmit: ({ value }) => onValid(addressSchema.parse(toAddress(value))),
    onSubmitInvalid: onInvalid,
  });
}

export type AddressForm = ReturnType<typeof useAddressForm>;
