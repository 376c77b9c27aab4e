import fc from 'fast-check';
import { expect, test } from 'vitest';
import { canvasSize } from './limits';
import { closeUpOf, readingViewOf } from './views';

const between = (min, max) => fc.integer({ min, max });

/** `box` lies in `area`. The view must also stay on the canvas. */
function expectCornersWithin(view, area, box) {
  const angle = (area.rotation * Math.PI) / 180;
  for (const dx of [box.x - box.width / 2, box.x + box.width / 2]) {
    for (const dy of [box.y - box.height / 2, box.y + box.height / 2]) {
      const x = area.x + dx * Math.cos(angle) - dy * Math.sin(angle);
      const y = area.y + dx * Math.sin(angle) + dy * Math.cos(angle);
      expect(Math.abs(x - view.x)).toBeLessThanOrEqual(view.width / 2 + 1e-6);
      expect(Math.abs(y - view.y)).toBeLessThanOrEqual(view.height / 2 + 1e-6);
    }
  }
  expect(Math.abs(view.x - canvasSize / 2) + view.width / 2).toBeLessThanOrEqual(canvasSize / 2 + 1e-6);
  expect(Math.abs(view.y - canvasSize / 2) + view.height / 2).toBeLessThanOrEqual(canvasSize / 2 + 1e-6);
}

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
    expectCornersWithin(view, area, { ...area, x: 0, y: 0 });
  });
  fc.assert(property, { seed: 7 });
});

const print = { x: 500, y: 500, width: 400, height: 500, rotation: 0, shape: 'rect', widthMm: 200 };

test('a reading view holds every corner of the text, however its area is turned', () => {
  const box = fc.record({
    x: between(-100, 100),
    y: between(-150, 150),
    width: between(40, 200),
    height: between(10, 120),
    size: between(8, 60),
  });
  let closer = 0;
  const property = fc.property(box, between(-180, 180), between(15, 40), (box, rotation, tenths) => {
    const design = { areas: [{ ...print, rotation, slots: [{ ...box, kind: 'text', text: 'For {name}' }] }] };
    const view = readingViewOf(design, tenths / 10, 'name', {});
    if (view.height < closeUpOf(design, tenths / 10).height) closer++;
    expectCornersWithin(view, design.areas[0], box);
  });
  fc.assert(property, { seed: 7 });
  expect(closer).toBeGreaterThan(50);
});

test('a reading view goes to the member being named, and stays whole for large text', () => {
  const box = { x: 0, y: 0, width: 380, height: 400 };
  const family = { ...box, kind: 'family', arrangement: 'list', text: '{name#}', size: 30 };
  const design = {
    areas: [{ ...print, slots: [family, { ...box, kind: 'text', text: '{heading}', size: 90 }] }],
  };
  const viewOf = (key) => readingViewOf(design, 2.2, key, { name1: 'Mia', name2: 'Leo', name3: '' });
  // Rows are 45 apart: two around the middle, or three once the third is named.
  expect(['name1', 'name2', 'name3'].map((key) => viewOf(key).y)).toEqual([477.5, 522.5, 545]);
  expect(viewOf('name3').height).toBeCloseTo(210);
  expect(viewOf('heading')).toEqual(closeUpOf(design, 2.2));
  expect(viewOf('size')).toEqual(closeUpOf(design, 2.2));
});
