import type { PrintArea, Slot } from '@giftshop/contract/personalization/design';
import { drawDesign, type Supplies } from '@giftshop/contract/personalization/engine/draw';
import type { Box, Shape } from '@giftshop/contract/personalization/engine/shapes';
import { canvasSize } from '@giftshop/contract/personalization/limits';
import { layerUrl } from '@giftshop/contract/personalization/picture-urls';
import type { DraftArtwork } from '@giftshop/contract/personalization/staff-schemas';
import { contentOf } from '@giftshop/contract/personalization/template';
import { radius } from '@giftshop/contract/tokens/scale';
import { createElement, type ReactElement } from 'react';
import { replaceAt, type Selection, slotNames } from './draft';
import { Handle } from './Handle';

interface Props {
  artwork: DraftArtwork;
  supplies: Supplies;
  selection: Selection;
  onSelect(selection: Selection): void;
  onChange(index: number, area: PrintArea): void;
}

const toElement = ({ tag, attributes, children }: Shape, key: number): ReactElement =>
  createElement(tag, { ...attributes, key }, children?.map(toElement));

const boxOf = (slot: Slot): Box =>
  slot.kind === 'arc' ? { x: slot.x, y: slot.y, width: slot.radius * 2, height: slot.radius * 2 } : slot;

const withBox = (slot: Slot, { x, y, width, height }: Box): Slot =>
  slot.kind === 'arc'
    ? { ...slot, x, y, radius: Math.round((width + height) / 4) }
    : { ...slot, x, y, width, height };

/** The picture as shoppers will see it, with a frame on each print area and slot. */
export function Stage({
  artwork: { design, blank, preset },
  supplies,
  selection,
  onSelect,
  onChange,
}: Props) {
  const layer = { width: canvasSize, height: canvasSize };
  return (
    <svg
      viewBox={`0 0 ${canvasSize} ${canvasSize}`}
      role="group"
      aria-label="Preview"
      style={{
        display: 'block',
        width: '100%',
        borderRadius: radius.sm,
        touchAction: 'none',
        userSelect: 'none',
      }}
    >
      <image {...layer} href={layerUrl(blank, 'blank')} />
      <g data-testid="artwork">{drawDesign(design, preset, supplies).map(toElement)}</g>
      <image {...layer} href={layerUrl(blank, 'lighting')} />
      {design.areas.map((area, index) => (
        <g key={index}>
          <Handle
            label={`Print area ${index + 1}`}
            box={area}
            rotation={area.rotation}
            outline={area.shape}
            selected={selection.area === index && selection.slot === null}
            onSelect={() => onSelect({ area: index, slot: null })}
            onChange={({ x, y, width, height }) => onChange(index, { ...area, x, y, width, height })}
          />
          <g transform={`translate(${area.x} ${area.y}) rotate(${area.rotation})`}>
            {area.slots.map((slot, at) => (
              <Handle
                key={at}
                label={`${slotNames[slot.kind]} ${contentOf(slot)}`}
                box={boxOf(slot)}
                outline={slot.kind === 'arc' ? 'ring' : 'rect'}
                selected={selection.area === index && selection.slot === at}
                onSelect={() => onSelect({ area: index, slot: at })}
                onChange={(box) =>
                  onChange(index, { ...area, slots: replaceAt(area.slots, at, withBox(slot, box)) })
                }
              />
            ))}
          </g>
        </g>
      ))}
    </svg>
  );
}
