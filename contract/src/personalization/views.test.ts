import fc from 'fast-check';
import { expect, test } from 'vitest';
import { canvasSize } from './limits';
import { closeUpOf } from './views';

const between = (min, max) => fc.integer({ min, max });

test('a close-up holds every corner of the print area and stays on the canvas', () => {
  const area = fc.record({
    x: between(400, 600),
    y: between(400, 600),
    width: between(20, 560),
    height: between(20, 560),
    rotation: between(-180, 180),
  });
  const property = fc.property(area, between(10, 50), (area, tenths) => {
    const view = closeUpOf({ areas: [{ ...area, shape: 'rect', widthMm: 50, slots: [] }] }, tenths / 10);
    const angle = (area.rotation * Math.PI) / 180;
    for (const dx of [-area.width / 2, area.width / 2]) {
      for (const dy of [-area.height / 2, area.height / 2]) {
        const x = area.x + dx * Math.cos(angle) - dy * Math.sin(angle);
        const y = area.y + dx * Math.sin(angle) + dy * Math.cos(angle);
        expect(Math.abs(x - view.x)).toBeLessThanOrEqual(view.width / 2 + 1e-6);
        expect(Math.abs(y - view.y)).toBeLessThanOrEqual(view.height / 2 + 1e-6);
      }
    }
    expect(Math.abs(view.x - canvasSize / 2) + view.width / 2).toBeLessThanOrEqual(canvasSize / 2 + 1e-6);
    expect(Math.abs(view.y - canvasSize / 2) + view.height / 2).toBeLessThanOrEqual(canvasSize / 2 + 1e-6);
  });
  fc.assert(property, { seed: 7 });
});
