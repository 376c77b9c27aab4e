import { addressLines, type SavedAddress } from '@giftshop/contract/orders/address';
import { space } from '@giftshop/contract/tokens/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { ButtonRow } from '../../components/primitives/ButtonRow';
import { Choice } from '../../components/primitives/Choice';
import { Notice } from '../../components/primitives/Notice';
import { Sheet } from '../../components/primitives/Sheet';
import { Text } from '../../components/primitives/Text';
import { useEditAddress, useRemoveAddress } from '../../hooks/addresses';
import { errorText } from '../../hooks/errors';
import { useCheckoutDraft } from '../../store/checkout';
import { AddressFields } from './AddressFields';
import { useAddressForm } from './addressForm';

const choose = (addressChoice: string) => useCheckoutDraft.setState({ addressChoice });

function EditSheet({
  address,
  countries,
  onClose,
}: {
  address: SavedAddress;
  countries: string[];
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const edit = useEditAddress(address.id);
  const remove = useRemoveAddress(address.id);
  const form = useAddressForm(address, {
    onValid: (corrected) =>
      edit.mutate(corrected, {
        onSuccess({ id }) {
          choose(id);
          onClose();
        },
      }),
  });
  return (
    <Sheet
      visible
      title={t('checkout.editAddress')}
      onClose={onClose}
      footer={
        <ButtonRow
          lesser={
            <Button
              label={t('common.remove')}
              variant="danger"
              busy={remove.isPending}
              onPress={() => remove.mutate(undefined, { onSettled: onClose })}
            />
          }
          main={
            <Button label={t('common.save')} busy={edit.isPending} onPress={() => void form.handleSubmit()} />
          }
        />
      }
    >
      {edit.error && <Notice tone="danger" message={errorText(edit.error)} />}
      <AddressFields form={form} countries={countries} />
    </Sheet>
  );
}

interface Props {
  addresses: SavedAddress[];
  /** None means that a new one is being typed. */
  chosen: SavedAddress | undefined;
  countries: string[];
}

export function SavedAddresses({ addresses, chosen, countries }: Props) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<SavedAddress>();
  return (
    <>
      {addresses.length > 0 && (
        <View role="radiogroup" aria-label={t('orders.deliverTo')} style={styles.choices}>
          {addresses.map((address) => {
            const [name, ...where] = addressLines(address);
            return (
              <Choice
                key={address.id}
                label={[name, ...where].join(', ')}
                selected={address === chosen}
                onPress={() => choose(address.id)}
              >
                <Text weight="semibold">{name}</Text>
                <Text color="muted">{where.join(', ')}</Text>
              </Choice>
            );
          })}
          <Choice label={t('checkout.newAddress')} selected={!chosen} onPress={() => choose('new')}>
            <Text weight="semibold">{t('checkout.newAddress')}</Text>
          </Choice>
        </View>
      )}
      {chosen && (
        <Button
          label={t('checkout.editAddress')}
          variant="quiet"
          size="small"
          onPress={() => setEditing(chosen)}
        />
      )}
      {editing && <EditSheet address={editing} countries={countries} onClose={() => setEditing(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.xs } });
