import type { Design, PrintArea, Slot } from '@giftshop/contract/personalization/design';
import type { Field } from '@giftshop/contract/personalization/fields';
import { contentOf } from '@giftshop/contract/personalization/template';
import { space } from '@giftshop/contract/tokens/scale';
import { Button, Card, Dropdown, Flex, Select, Typography } from 'antd';
import { controlsFor } from './controls';
import { newArea, newSlot, removeAt, replaceAt, type Selection, slotNames } from './draft';
import { SlotControls } from './SlotControls';

interface Props {
  design: Design;
  fields: readonly Field[];
  selection: Selection;
  onSelect(selection: Selection): void;
  onChange(design: Design): void;
}

function AreaControls({ area, onChange }: { area: PrintArea; onChange(area: PrintArea): void }) {
  const { number, choice } = controlsFor(area, onChange);
  return (
    <>
      {number('x', 'X', { min: 0 })}
      {number('y', 'Y', { min: 0 })}
      {number('width', 'Width', { min: 1 })}
      {number('height', 'Height', { min: 1 })}
      {number('rotation', 'Rotation, °', { min: -180 })}
      {choice('shape', 'Shape', ['rect', 'ellipse'])}
      {number('widthMm', 'Real width, mm', { min: 2 })}
    </>
  );
}

const keyOf = ({ area, slot }: Selection) => `${area}/${slot}`;

/** The selected print area or slot, by numbers. */
export function LayoutCard({ design: { areas }, fields, selection, onSelect, onChange }: Props) {
  const area = areas[selection.area];
  if (!area) return null;
  const at = selection.slot ?? -1;
  const slot = area.slots[at];
  const setArea = (changed: PrintArea) => onChange({ areas: replaceAt(areas, selection.area, changed) });
  const setSlots = (slots: Slot[]) => setArea({ ...area, slots });

  const parts = areas.flatMap(({ slots }, index) => [
    { area: index, slot: null, label: `Print area ${index + 1}` },
    ...slots.map((part, slot) => ({
      area: index,
      slot,
      label: `\u2003${slotNames[part.kind]}: ${contentOf(part)}`,
    })),
  ]);
  const additions = [
    ...(Object.keys(slotNames) as Slot['kind'][]).map((kind) => ({
      key: kind,
      label: slotNames[kind],
      onClick() {
        setSlots([...area.slots, newSlot(kind, area, fields)]);
        onSelect({ ...selection, slot: area.slots.length });
      },
    })),
    {
      key: 'area',
      label: 'Print area',
      onClick() {
        onChange({ areas: [...areas, newArea()] });
        onSelect({ area: areas.length, slot: null });
      },
    },
  ];

  function remove() {
    if (slot) setSlots(removeAt(area?.slots ?? [], at));
    else onChange({ areas: removeAt(areas, selection.area) });
    onSelect({ area: slot ? selection.area : 0, slot: null });
  }

  return (
    <Card title="Layout">
      <Flex vertical gap={space.md}>
        <Flex gap={space.xs}>
          <Select
            aria-label="Selected part"
            value={keyOf(selection)}
            options={parts.map((part) => ({ value: keyOf(part), label: part.label }))}
            style={{ flex: 1, minWidth: 0 }}
            onChange={(key) => onSelect(parts.find((part) => keyOf(part) === key) ?? selection)}
          />
          <Dropdown menu={{ items: additions }} trigger={['click']}>
            <Button>Add</Button>
          </Dropdown>
          <Button danger disabled={!slot && areas.length === 1} onClick={remove}>
            Remove
          </Button>
        </Flex>
        <Flex key={keyOf(selection)} gap={space.sm} wrap>
          {slot ? (
            <SlotControls
              slot={slot}
              fields={fields}
              onChange={(changed) => setSlots(replaceAt(area.slots, at, changed))}
            />
          ) : (
            <AreaControls area={area} onChange={setArea} />
          )}
        </Flex>
        <Typography.Text type="secondary">
          {slot
            ? 'A field id in braces takes the shopper’s value, as in “Est. {year}”. X and Y count from the centre of the print area.'
            : 'The picture is 1000 units square. The real width sets the size of the workshop file.'}
        </Typography.Text>
      </Flex>
    </Card>
  );
}
