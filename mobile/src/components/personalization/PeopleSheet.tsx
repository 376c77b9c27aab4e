import { errorMessage } from '@giftshop/contract/personalization/errors';
import { fieldOf } from '@giftshop/contract/personalization/fields';
import { months, optionName } from '@giftshop/contract/personalization/options';
import { validateFields } from '@giftshop/contract/personalization/validate';
import { space } from '@giftshop/contract/tokens/scale';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { choosePerson, maxPeople, removePerson, savePerson, usePeople } from '../../store/people';
import { Button } from '../primitives/Button';
import { IconButton } from '../primitives/IconButton';
import { Notice } from '../primitives/Notice';
import { Row, RowGroup } from '../primitives/Rows';
import { Sheet } from '../primitives/Sheet';
import { Text } from '../primitives/Text';
import { TextField } from '../primitives/TextField';
import { OptionArt } from './OptionArt';
import { Tiles } from './Tiles';

const nameField = fieldOf('name', { maxLength: 24 });
const longestUsualName = 14;

function SavedPeople({ onChosen }: { onChosen: () => void }) {
  const { t, i18n } = useTranslation();
  const { people, chosenId } = usePeople();
  if (people.length === 0) return null;
  function choose(id: string | null) {
    choosePerson(id);
    onChosen();
  }
  return (
    <RowGroup>
      {people.map(({ id, name, birthMonth }) => (
        <View key={id} style={styles.person}>
          <View style={styles.grow}>
            <Row
              label={name}
              hint={birthMonth ? optionName(birthMonth, i18n.language) : undefined}
              selected={id === chosenId}
              onPress={() => choose(id)}
            />
          </View>
          <IconButton
            icon={Trash}
            size={18}
            color="muted"
            label={t('people.remove', { name })}
            onPress={() => removePerson(id)}
          />
        </View>
      ))}
      <Row
        label={t('people.nobody')}
        selected={!people.some(({ id }) => id === chosenId)}
        onPress={() => choose(null)}
      />
    </RowGroup>
  );
}

export function PeopleSheet({ onClose }: { onClose: () => void }) {
  const { t, i18n } = useTranslation();
  const saved = usePeople(({ people }) => people.length);
  const [name, setName] = useState('');
  const [birthMonth, setBirthMonth] = useState<string | null>(null);
  const [submitted, setSubmitted] = useState(false);
  const { values, errors } = validateFields([nameField], { name });
  const error = (submitted || name.trim()) && errors.name;
  const full = saved >= maxPeople;

  function save() {
    setSubmitted(true);
    if (errors.name || !values.name) return;
    savePerson({ name: values.name, birthMonth });
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('people.title')}
      onClose={onClose}
      footer={
        full ? undefined : <Button size="large" label={t('people.save')} onPress={save} style={styles.grow} />
      }
    >
      {full ? (
        <Notice message={t('people.full', { most: maxPeople })} />
      ) : (
        <>
          <TextField
            label={t('people.name')}
            value={name}
            onChangeText={setName}
            onSubmitEditing={save}
            error={error ? errorMessage(error, i18n.language) : undefined}
            hint={name.trim().length > longestUsualName ? t('people.longName') : undefined}
            autoFocus={saved === 0}
            autoCapitalize="words"
            autoCorrect={false}
            autoComplete="off"
            spellCheck={false}
            enterKeyHint="done"
          />
          <View>
            <Text weight="medium">{t('people.birthMonth')}</Text>
            <Text variant="caption" color="mutedOnGrey">
              {t('people.birthMonthHint')}
            </Text>
          </View>
          <Tiles
            label={t('people.birthMonth')}
            columns={4}
            tiles={months.map((month) => ({
              option: month,
              title: optionName(month, i18n.language),
              art: <OptionArt type="birthMonth" option={month} size={22} />,
            }))}
            chosen={birthMonth ?? ''}
            onChoose={(month) => setBirthMonth(month === birthMonth ? null : month)}
          />
        </>
      )}
      <SavedPeople onChosen={onClose} />
      <Notice icon={Lock} message={t('people.private')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  person: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xxs },
});
