import { svgName, viewBoxOf, type Shape } from '@giftshop/contract/personalization/engine/shapes';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import createElement from 'react-native-web/dist/exports/createElement';
import { contained } from '../primitives/Boundary';
import type { DrawingProps } from './Drawing';

const painted = new WeakMap<Element, Shape>();

/** Makes an element's children show these shapes, touching only what differs. */
function paint(parent: Element, shapes: readonly Shape[]): void {
  let next = parent.firstElementChild;
  for (const shape of shapes) {
    const element =
      next?.localName === shape.tag
        ? next
        : parent.insertBefore(document.createElementNS(parent.namespaceURI, shape.tag), next);
    next = element.nextElementSibling;
    const before = painted.get(element);
    if (before === shape) continue;
    for (const name in { ...before?.attributes, ...shape.attributes }) {
      const value = shape.attributes[name];
      if (value === undefined) element.removeAttribute(svgName(name));
      else if (value !== before?.attributes[name]) element.setAttribute(svgName(name), String(value));
    }
    paint(element, shape.children ?? []);
    painted.set(element, shape);
  }
  while (parent.childElementCount > shapes.length) parent.lastElementChild?.remove();
}

/** Writes the SVG itself: a render, however small, walks the whole app's tree, and takes half of a keystroke's frame. */
export function Drawing({ shapes, follow, view, style = contained, testID }: DrawingProps) {
  const svg = useRef<SVGSVGElement>(null);
  useLayoutEffect(() => void (svg.current && paint(svg.current, shapes)), [shapes]);
  useLayoutEffect(() => follow?.((newer) => svg.current && paint(svg.current, newer)), [follow]);
  return createElement('svg', {
    ref: svg,
    viewBox: viewBoxOf(view),
    'aria-hidden': true,
    testID,
    style: [styles.drawing, style],
  });
}

const styles = StyleSheet.create({
  drawing: { width: '100%', height: '100%', flexShrink: 0, pointerEvents: 'none' },
});
