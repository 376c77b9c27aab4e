import { charactersOf } from '@giftshop/contract/personalization/characters';
import { firstUnmakeable } from '@giftshop/contract/personalization/engine/run';
import { isTyped, optionsOf, type Field } from '@giftshop/contract/personalization/fields';
import { fontNames } from '@giftshop/contract/personalization/options';
import type { Personalization } from '@giftshop/contract/personalization/schemas';
import { useTranslation } from 'react-i18next';
import { useOpenTypefaces } from '../../../store/typefaces';
import { useForm, type Form } from './context';
import { Lettering } from './Lettering';
import { Tiles } from '../../../components/personalization/Tiles';
import { useSettledValues } from './useSettledValues';

const longestSample = 18;

function sampleOf({ fields, preset }: Form, entered: Personalization): string | undefined {
  const firstIn = (values: Personalization) =>
    fields
      .filter((field) => isTyped(field) && !field.options)
      .map(({ id }) => values[id]?.trim())
      .find(Boolean);
  const text = firstIn(entered) ?? firstIn(preset);
  return text && charactersOf(text.normalize('NFC').replace(/\s+/g, ' ')).slice(0, longestSample).join('');
}

interface Props {
  field: Field;
  chosen: string;
  onChoose: (font: string) => void;
}

/** The shopper's own text in each font, with any letter that a font lacks. */
export function FontTiles({ field, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const fonts = useOpenTypefaces();
  // Setting the text in every font costs more than a keystroke may.
  const sample = sampleOf(useForm(), useSettledValues());
  const offered = optionsOf(field)?.flatMap((option) => fontNames.filter((font) => font === option)) ?? [];
  const tiles = offered.map((font) => {
    const text = sample ?? font;
    const typeface = fonts[font];
    const character = typeface && firstUnmakeable({ typeface, emoji: fonts['Noto Emoji'] }, text);
    return {
      option: font,
      title: font,
      caption: character && t('personalization.lacks', { character }),
      art: <Lettering text={text} font={font} width={offered.length % 3 ? 140 : 96} height={40} />,
    };
  });
  return (
    <Tiles
      label={field.label}
      tiles={tiles}
      columns={offered.length % 3 ? 2 : 3}
      chosen={chosen}
      onChoose={onChoose}
    />
  );
}
