import { familyOf, optionsOf, type Field } from '@giftshop/contract/personalization/fields';
import { space } from '@giftshop/contract/tokens/scale';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceField } from './ChoiceField';
import { useForm } from './context';
import { DateField } from './DateField';
import { FamilyFields } from './FamilyFields';
import { PhotoField } from './PhotoField';
import { rehearseTypefaces } from './rehearse';
import { TypedField } from './TypedField';

function controlFor(field: Field) {
  if (field.type === 'photo') return PhotoField;
  if (optionsOf(field)) return ChoiceField;
  return field.type === 'date' ? DateField : TypedField;
}

/** A control for each of the product's fields. */
export const Fields = memo(function Fields() {
  const { fields, places } = useForm();
  useEffect(rehearseTypefaces, []);
  const members = familyOf(fields);
  const family = members.flat();
  return (
    <View style={styles.fields}>
      {fields.map((field) => {
        if (field === family[0]) return <FamilyFields key={field.id} members={members} />;
        if (family.includes(field)) return null;
        const Control = controlFor(field);
        return (
          <View key={field.id} ref={(place) => void places.set(field.id, place)} collapsable={false}>
            <Control field={field} />
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({ fields: { gap: space.md + space.xxs } });
