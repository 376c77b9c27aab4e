import { masks, type Slot, type SlotOf } from '@giftshop/contract/personalization/design';
import type { Field } from '@giftshop/contract/personalization/fields';
import { charms, colors, fontNames, materials } from '@giftshop/contract/personalization/options';
import type { FieldType } from '@giftshop/contract/personalization/schemas';
import { defaultInk, motifIdOf } from '@giftshop/contract/personalization/template';
import { useRead } from '../../services/hooks';
import { controlsFor } from './controls';

interface Props<Kind extends Slot['kind'] = Slot['kind']> {
  slot: SlotOf<Kind>;
  fields: readonly Field[];
  onChange(slot: Slot): void;
}

const positive = { min: 1 };

const holes = (fields: readonly Field[], ...types: FieldType[]) =>
  fields.filter(({ type }) => types.includes(type)).map(({ id }) => `{${id}}`);

function useMotifSuggestions(fields: readonly Field[]): string[] {
  const own = useRead<string[]>('/admin/motifs').data ?? [];
  const chosenBy = (family: string, type: FieldType) =>
    holes(fields, type).map((hole) => `${family}-${hole}`);
  return [
    ...chosenBy('flower', 'birthFlower'),
    ...chosenBy('flower-line', 'birthFlower'),
    ...chosenBy('stone', 'birthMonth'),
    ...chosenBy('zodiac', 'zodiac'),
    ...chosenBy('charm', 'charm'),
    ...own,
    ...charms.flatMap((charm) => motifIdOf(`charm-${charm}`, {}) ?? []),
  ];
}

function Content({ slot, fields, onChange }: Props) {
  const motifs = useMotifSuggestions(fields);
  if (slot.kind === 'motif') return controlsFor(slot, onChange).template('motif', 'Motif', motifs);
  if (slot.kind === 'photo') {
    const { template, choice } = controlsFor(slot, onChange);
    return (
      <>
        {template('photo', 'Photo field', holes(fields, 'photo'))}
        {choice('mask', 'Mask', masks)}
        {template('example', 'Motif shown until there is a photo', motifs, 'None')}
      </>
    );
  }
  const { template, number } = controlsFor(slot, onChange);
  return (
    <>
      {template(
        'text',
        'Text',
        holes(fields, 'initials', 'name', 'petName', 'text', 'message', 'date', 'number'),
      )}
      {template('font', 'Font', [...holes(fields, 'font'), ...fontNames], '{font}')}
      {number('size', 'Size', positive)}
      {number('minSizeMm', 'Smallest, mm', { min: 0.1, step: 0.5, optional: true })}
      {number('tracking', 'Spacing, em', { min: 0, step: 0.02, optional: true })}
      {slot.kind === 'text' &&
        controlsFor(slot, onChange).number('lines', 'Most lines', { min: 1, optional: true })}
      {slot.kind === 'text' &&
        controlsFor(slot, onChange).choice('align', 'Align', ['center', 'left', 'right'])}
      {slot.kind === 'family' &&
        controlsFor(slot, onChange).choice('arrangement', 'Arrangement', ['grid', 'list'])}
      {slot.kind === 'family' &&
        controlsFor(slot, onChange).template(
          'motif',
          'Motif of each',
          ['flower-{flower#}', 'flower-line-{flower#}', 'stone-{month#}'],
          'None',
        )}
    </>
  );
}

function ArcPlace({ slot, onChange }: Omit<Props<'arc'>, 'fields'>) {
  const { number, choice } = controlsFor(slot, onChange);
  return (
    <>
      {number('radius', 'Radius', positive)}
      {number('sweep', 'Sweep, °', { min: 5 })}
      {choice('side', 'Side', ['top', 'bottom'])}
    </>
  );
}

export function SlotControls({ slot, fields, onChange }: Props) {
  const { number } = controlsFor(slot, onChange);
  const inks = [...holes(fields, 'color', 'material'), ...colors, ...materials];
  return (
    <>
      <Content slot={slot} fields={fields} onChange={onChange} />
      {slot.kind !== 'photo' && controlsFor(slot, onChange).template('ink', 'Ink', inks, defaultInk)}
      {number('x', 'X')}
      {number('y', 'Y')}
      {slot.kind === 'arc' ? (
        <ArcPlace slot={slot} onChange={onChange} />
      ) : (
        <>
          {controlsFor(slot, onChange).number('width', 'Width', positive)}
          {controlsFor(slot, onChange).number('height', 'Height', positive)}
        </>
      )}
    </>
  );
}
