import { isHardToSee } from '@giftshop/contract/personalization/contrast';
import { validateForMaking } from '@giftshop/contract/personalization/engine/makeable';
import type { Fonts } from '@giftshop/contract/personalization/engine/run';
import { errorMessage } from '@giftshop/contract/personalization/errors';
import { type Field, isStyling, isTyped, optionsOf } from '@giftshop/contract/personalization/fields';
import { colors, fontNames, materials } from '@giftshop/contract/personalization/options';
import type { DraftArtwork } from '@giftshop/contract/personalization/staff-schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { AutoComplete, Card, Flex, Typography } from 'antd';
import { asOptions, Labelled } from './controls';

interface Props {
  artwork: DraftArtwork;
  fields: readonly Field[];
  fonts: Fonts;
  locale: string;
  onChange(preset: DraftArtwork['preset']): void;
}

const suggestions = new Map<string, readonly string[]>([
  ['ink', [...colors, ...materials]],
  ['font', fontNames],
]);

/** A style's own values. An example is checked as a shopper's text would be, to try out long names. */
export function PresetCard({ artwork: { design, preset }, fields, fonts, locale, onChange }: Props) {
  const { errors } = validateForMaking({ fields, preset, values: preset, locale }, design, fonts);
  const keys = new Set([
    ...fields.filter(({ type }) => type !== 'photo').map(({ id }) => id),
    ...suggestions.keys(),
    ...Object.keys(preset),
  ]);
  // The server measures this one on the blank.
  keys.delete('surface');
  return (
    <Card title="Examples and fixed values of this style">
      <Flex vertical gap={space.md}>
        <Flex gap={space.sm} wrap>
          {[...keys].map((key) => {
            const field = fields.find(({ id }) => id === key);
            const error = field && isTyped(field) && preset[key] ? errors[key] : undefined;
            const isFaint =
              (field ? isStyling(field) : key === 'ink') && isHardToSee(preset[key] ?? '', preset);
            return (
              <Labelled
                key={key}
                label={field ? `Example: ${field.label}` : `{${key}}`}
                error={error ? errorMessage(error, 'en') : isFaint ? 'Hard to see on this blank' : undefined}
              >
                <AutoComplete
                  value={preset[key] ?? ''}
                  options={asOptions((field ? optionsOf(field) : suggestions.get(key)) ?? [])}
                  style={{ width: 162 }}
                  onChange={(value: string) => onChange({ ...preset, [key]: value })}
                />
              </Labelled>
            );
          })}
        </Flex>
        <Typography.Text type="secondary">
          Catalogue pictures show the examples; they are never made. An example color, material or font is the
          default.
        </Typography.Text>
      </Flex>
    </Card>
  );
}
