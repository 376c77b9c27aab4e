import { useStore } from '@tanstack/react-form';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { Chip, ChipGroup } from '../../components/primitives/Chip';
import { Text } from '../../components/primitives/Text';
import { TextField, type TextFieldHandle } from '../../components/primitives/TextField';
import type { AddressForm, AddressValues } from './addressForm';

type Typed = Exclude<keyof AddressValues, 'country'>;

const keyboards: Record<Typed, TextInputProps> = {
  name: { autoComplete: 'name' },
  street: { autoComplete: 'address-line1' },
  extra: { autoComplete: 'address-line2' },
  city: { textContentType: 'addressCity' },
  region: { textContentType: 'addressState' },
  postcode: { autoComplete: 'postal-code', autoCapitalize: 'characters' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
};

const optional: Typed[] = ['extra', 'region', 'phone'];

/** In the order in which the country writes them. */
function fieldsOf(country: string): Typed[] {
  const town: Typed[] = ['AU', 'CA', 'US'].includes(country)
    ? ['city', 'region', 'postcode']
    : ['GB', 'IE'].includes(country)
      ? ['city', 'postcode']
      : ['postcode', 'city'];
  return ['name', 'street', 'extra', ...town, 'phone'];
}

export function AddressFields({ form, countries }: { form: AddressForm; countries: string[] }) {
  const { t } = useTranslation();
  const country = useStore(form.store, ({ values }) => values.country);
  const inputs = useRef<(TextFieldHandle | null)[]>([]);
  const names = fieldsOf(country);
  const countryName = (code: string) => t(`checkout.countries.${code}`, { defaultValue: code });
  return (
    <>
      {/* First, since it decides which fields follow and what a postcode looks like. */}
      {countries.length === 1 && countries[0] === country ? (
        <Text color="muted">{`${t('checkout.fields.country')}: ${countryName(country)}`}</Text>
      ) : (
        <form.Field name="country">
          {({ handleChange }) => (
            <ChipGroup radioLabel={t('checkout.fields.country')}>
              {countries.map((code) => (
                <Chip
                  key={code}
                  role="radio"
                  label={countryName(code)}
                  selected={code === country}
                  onPress={() => handleChange(code)}
                />
              ))}
            </ChipGroup>
          )}
        </form.Field>
      )}
      {names.map((name, index) => (
        <form.Field key={name} name={name}>
          {({ state, handleChange }) => (
            <TextField
              ref={(input) => void (inputs.current[index] = input)}
              label={t(`checkout.fields.${name === 'postcode' && country === 'US' ? 'zip' : name}`)}
              aside={optional.includes(name) ? t('common.optional') : undefined}
              hint={name === 'phone' ? t('checkout.phoneHint') : undefined}
              error={state.meta.errors.join(' ') || undefined}
              value={state.value}
              onChangeText={handleChange}
              autoCapitalize="words"
              autoCorrect={false}
              enterKeyHint={index < names.length - 1 ? 'next' : 'done'}
              submitBehavior={index < names.length - 1 ? 'submit' : 'blurAndSubmit'}
              onSubmitEditing={() => inputs.current[index + 1]?.focus()}
              {...keyboards[name]}
            />
          )}
        </form.Field>
      ))}
    </>
  );
}
