import { maskPath } from '@giftshop/contract/personalization/engine/masks';
import type { Box } from '@giftshop/contract/personalization/engine/shapes';
import { consolePalette, palettes } from '@giftshop/contract/tokens/palette';
import { type KeyboardEvent, type PointerEvent, useRef } from 'react';

interface Props {
  label: string;
  box: Box;
  rotation?: number;
  outline: 'rect' | 'ellipse' | 'ring';
  selected: boolean;
  onSelect(): void;
  onChange(box: Box): void;
}

const grip = 22;
const smallest = 10;
const arrows: Record<string, [number, number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};

/** A frame on the picture that moves by drag or arrow keys, and resizes about its centre by its corner. */
export function Handle({ label, box, rotation = 0, outline, selected, onSelect, onChange }: Props) {
  const frame = useRef<SVGGElement>(null);
  const drag = useRef<{ from: DOMPoint; box: Box; resizing: boolean }>(null);
  const pointOf = ({ clientX, clientY }: PointerEvent) =>
    new DOMPoint(clientX, clientY).matrixTransform(frame.current?.getScreenCTM()?.inverse());

  function start(event: PointerEvent, resizing: boolean) {
    event.currentTarget.setPointerCapture(event.pointerId);
    drag.current = { from: pointOf(event), box, resizing };
    onSelect();
  }

  function follow(event: PointerEvent) {
    if (!drag.current) return;
    const { from, box: old, resizing } = drag.current;
    const to = pointOf(event);
    const moved = new DOMPoint(to.x - from.x, to.y - from.y);
    if (!resizing)
      return onChange({ ...old, x: Math.round(old.x + moved.x), y: Math.round(old.y + moved.y) });
    const { x, y } = moved.matrixTransform(new DOMMatrix().rotate(-rotation));
    const grown = (length: number, by: number) => Math.max(smallest, Math.round(length + 2 * by));
    onChange({ ...old, width: grown(old.width, x), height: grown(old.height, y) });
  }

  function nudge(event: KeyboardEvent) {
    const [dx, dy] = arrows[event.key] ?? [];
    if (dx === undefined || dy === undefined) return;
    event.preventDefault();
    const stride = event.shiftKey ? 10 : 1;
    onChange({ ...box, x: box.x + dx * stride, y: box.y + dy * stride });
  }

  const d = maskPath(outline === 'rect' ? 'rect' : 'ellipse', box);
  const white = palettes.light.card;
  return (
    <g
      ref={frame}
      role="button"
      tabIndex={0}
      aria-label={label}
      aria-pressed={selected}
      style={{ outline: 'none' }}
      onFocus={onSelect}
      onKeyDown={nudge}
      onPointerMove={follow}
      onLostPointerCapture={() => (drag.current = null)}
    >
      <g transform={`rotate(${rotation} ${box.x} ${box.y})`} fill="none">
        <path d={d} stroke={white} strokeWidth={selected ? 5 : 3} opacity={0.6} />
        <path
          d={d}
          stroke={consolePalette.accent}
          strokeWidth={selected ? 3 : 1.5}
          strokeDasharray={selected ? undefined : '8 6'}
        />
        <path
          d={d}
          strokeWidth={grip}
          pointerEvents={outline === 'ring' ? 'stroke' : 'all'}
          cursor="move"
          onPointerDown={(event) => start(event, false)}
        />
        {selected && (
          <circle
            cx={box.x + box.width / 2}
            cy={box.y + box.height / 2}
            r={grip / 2}
            fill={white}
            stroke={consolePalette.accent}
            strokeWidth={3}
            cursor="nwse-resize"
            onPointerDown={(event) => start(event, true)}
          />
        )}
      </g>
    </g>
  );
}
