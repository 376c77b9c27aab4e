import { optionsOf, type Field } from '@giftshop/contract/personalization/fields';
import { optionName } from '@giftshop/contract/personalization/options';
import { radius, space } from '@giftshop/contract/tokens/scale';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/primitives/Button';
import { Icon } from '../../../components/primitives/Icon';
import { IconButton } from '../../../components/primitives/IconButton';
import { Sheet } from '../../../components/primitives/Sheet';
import { Tappable } from '../../../components/primitives/Tappable';
import { Text } from '../../../components/primitives/Text';
import { FieldError } from '../../../components/primitives/TextField';
import { useTextRoom } from '../../../theme/textRoom';
import { makeStyles } from '../../../theme/theme';
import { Options } from './ChoiceField';
import { useFieldError, useForm, useValue } from './context';
import { OptionArt } from '../../../components/personalization/OptionArt';
import { enter } from './state';
import { TypedField } from './TypedField';

/** Holds a word as long as "Chrysanthemum". */
const choiceWidth = 164;

/** Eight grids of twelve would bury the names, so a member's flower or stone is chosen in a sheet. */
function MemberChoice({ field, style }: { field: Field; style: StyleProp<ViewStyle> }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { store } = useForm();
  const value = useValue(field);
  const error = useFieldError(field);
  const [open, setOpen] = useState(false);
  const shown = value ? optionName(value, i18n.language) : t('personalization.choose');
  return (
    <View style={[style, styles.choice]}>
      <Text weight="medium" numberOfLines={1}>
        {field.label}
      </Text>
      <Tappable
        label={`${field.label}: ${shown}`}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={[styles.select, !!error && styles.invalid]}
      >
        {!!value && <OptionArt type={field.type} option={value} size={28} />}
        <Text color={value ? 'ink' : 'muted'} style={styles.grow}>
          {shown}
        </Text>
        {!value && <Icon icon={ChevronDown} size={14} color="muted" />}
      </Tappable>
      {!!error && <FieldError message={error} />}
      <Sheet visible={open} title={field.label} onClose={() => setOpen(false)}>
        <Options
          field={field}
          chosen={value}
          onChoose={(option) => {
            enter(store, { [field.id]: option });
            setOpen(false);
          }}
        />
      </Sheet>
    </View>
  );
}

/** `members` holds each member's fields, in order. Rows come and go; the preview lays out those that are filled. */
export function FamilyFields({ members }: { members: Field[][] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { store, places, inputs } = useForm();
  const cramped = useTextRoom() < (members[0]?.length ?? 0) * (choiceWidth + space.md);
  const part = cramped ? styles.ownRow : styles.grow;
  const minWidth = choiceWidth * useWindowDimensions().fontScale;
  const upToLast = (has: (field: Field) => unknown) =>
    members.map((fields) => fields.some(has)).lastIndexOf(true) + 1;
  const least = Math.max(
    1,
    upToLast(({ required }) => required),
  );
  const filled = useStore(store, ({ values }) => upToLast(({ id }) => values[id]));
  const [opened, setOpened] = useState(0);
  const count = Math.max(least, filled, opened);
  // A row stays while its name is being retyped.
  if (opened < count) setOpened(count);
  useEffect(
    () => store.subscribe((now, before) => now.restarts === before.restarts || setOpened(0)),
    [store],
  );

  const [newest, setNewest] = useState<{ id: string | undefined }>();
  useEffect(() => inputs.get(newest?.id ?? '')?.focus(), [newest, inputs]);

  function add() {
    setOpened(count + 1);
    setNewest({ id: members[count]?.[0]?.id });
  }

  function remove(removed: number) {
    const { values } = store.getState();
    const movedUp = members
      .slice(removed)
      .flatMap((fields, offset) =>
        fields.map(({ id }, position) => [
          id,
          values[members[removed + offset + 1]?.[position]?.id ?? ''] ?? '',
        ]),
      );
    enter(store, Object.fromEntries(movedUp));
    setOpened(count - 1);
  }

  return (
    <View style={styles.family}>
      {members.slice(0, count).map((fields, index) => (
        <View
          key={index}
          ref={(row) => fields.forEach(({ id }) => places.set(id, row))}
          collapsable={false}
          style={[styles.member, cramped && styles.stacked]}
        >
          {fields.map((field) =>
            optionsOf(field) ? (
              <MemberChoice key={field.id} field={field} style={[part, !cramped && { minWidth }]} />
            ) : (
              <TypedField key={field.id} field={field} member style={part} />
            ),
          )}
          {count > least && (
            <IconButton
              icon={X}
              size={18}
              color="muted"
              label={t('personalization.family.remove', { number: index + 1 })}
              onPress={() => remove(index)}
              style={styles.remove}
            />
          )}
        </View>
      ))}
      <View style={styles.footer}>
        {count < members.length && (
          <Button
            variant="secondary"
            size="small"
            icon={Plus}
            label={t('personalization.family.add')}
            onPress={add}
          />
        )}
        <Text variant="caption" color="mutedOnGrey">
          {t('personalization.family.tally', { shown: count, most: members.length })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  family: { gap: space.sm },
  member: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  grow: { flex: 1 },
  stacked: { flexWrap: 'wrap' },
  ownRow: { flexGrow: 1, flexBasis: '80%' },
  choice: { gap: 6 },
  select: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    minHeight: 46,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  invalid: { borderColor: colors.danger },
  remove: { marginTop: 27, marginLeft: -space.sm, marginRight: -space.sm },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
}));
