import { isHardToSee } from '@giftshop/contract/personalization/contrast';
import { isStyling, optionsOf, type Field } from '@giftshop/contract/personalization/fields';
import { inkOf } from '@giftshop/contract/personalization/inks';
import {
  birthFlowers,
  birthstones,
  months,
  optionName,
  standardOptions,
} from '@giftshop/contract/personalization/options';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/primitives/Button';
import { Chip, ChipGroup } from '../../../components/primitives/Chip';
import { Notice } from '../../../components/primitives/Notice';
import { useFieldError, useForm, useValue } from './context';
import { FieldFrame } from './FieldFrame';
import { FontTiles } from './FontTiles';
import { OptionArt } from '../../../components/personalization/OptionArt';
import { enter } from './state';
import { Tiles } from '../../../components/personalization/Tiles';

const monthOfFlower = new Map<string, string | undefined>(
  birthFlowers.map((flower, index) => [flower, months[index]]),
);
const stoneOfMonth = new Map<string, string | undefined>(
  months.map((month, index) => [month, birthstones[index]]),
);

function canDraw(field: Field, option: string): boolean {
  if (field.type === 'color' || field.type === 'material') return inkOf(option) !== null;
  return standardOptions[field.type]?.includes(option) ?? false;
}

export interface OptionsProps {
  field: Field;
  chosen: string;
  onChoose: (option: string) => void;
}

/** Pictures of the options, or chips where the shop has options of its own that we cannot draw. */
export function Options({ field, chosen, onChoose }: OptionsProps) {
  const { language } = useTranslation().i18n;
  const options = optionsOf(field) ?? [];
  if (!options.every((option) => canDraw(field, option))) {
    return (
      <ChipGroup radioLabel={field.label}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={optionName(option, language)}
            selected={option === chosen}
            onPress={() => onChoose(option)}
          />
        ))}
      </ChipGroup>
    );
  }
  if (field.type === 'font') return <FontTiles field={field} chosen={chosen} onChoose={onChoose} />;

  const tiles = options.map((option) => {
    const caption = monthOfFlower.get(option) ?? stoneOfMonth.get(option);
    return {
      option,
      title: optionName(option, language),
      caption: caption && optionName(caption, language),
      art: <OptionArt type={field.type} option={option} size={field.type === 'birthFlower' ? 56 : 32} />,
    };
  });
  const longWord = tiles.some(({ title }) => /\S{12}/.test(title));
  return (
    <Tiles label={field.label} tiles={tiles} columns={longWord ? 3 : 4} chosen={chosen} onChoose={onChoose} />
  );
}

export function ChoiceField({ field }: { field: Field }) {
  const { t, i18n } = useTranslation();
  const { store, preset } = useForm();
  const value = useValue(field);
  const choose = (option: string) => enter(store, { [field.id]: option });
  return (
    <FieldFrame field={field} error={useFieldError(field)} chosen={optionName(value, i18n.language)}>
      <Options field={field} chosen={value} onChoose={choose} />
      {isStyling(field) && isHardToSee(value, preset) && (
        <Notice
          tone="warning"
          message={t('personalization.hardToSee', { ink: optionName(value, i18n.language) })}
        />
      )}
      {!!value && !field.required && !isStyling(field) && (
        <Button
          variant="quiet"
          size="small"
          label={t('personalization.leaveOff')}
          onPress={() => choose('')}
          style={styles.clear}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ clear: { alignSelf: 'flex-start' } });
