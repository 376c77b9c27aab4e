import type { Box, Shape } from '@giftshop/contract/personalization/engine/shapes';
import { createElement, type ElementType, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { ClipPath, Defs, G, Image, LinearGradient, Path, Stop } from 'react-native-svg';
import { contained } from '../primitives/Boundary';

const components: Record<Shape['tag'] | 'svg', ElementType> = {
  svg: Svg,
  g: G,
  path: Path,
  image: Image,
  defs: Defs,
  clipPath: ClipPath,
  linearGradient: LinearGradient,
  stop: Stop,
};

/** In a browser the library only passes these on as the same tags, at several times the cost. */
const typeOf = (tag: keyof typeof components) => (Platform.OS === 'web' ? tag : components[tag]);

const elements = new WeakMap<Shape, ReactElement>();

/**
 * A shape that the engine reuses keeps its element, so React skips all that is inside. A memoized
 * wrapper would not do: on a phone a gradient reads the props of its own children.
 */
function elementOf(shape: Shape): ReactElement {
  const element =
    elements.get(shape) ??
    createElement(typeOf(shape.tag), shape.attributes, ...(shape.children ?? []).map(elementOf));
  elements.set(shape, element);
  return element;
}

interface Props {
  shapes: readonly Shape[];
  /** The part of the shapes' plane to show. */
  view: Box;
  /** By default it covers its parent. */
  style?: StyleProp<ViewStyle>;
}

/** The engine's shapes, on screen. */
export function Drawing({ shapes, view: { x, y, width, height }, style = contained }: Props) {
  const viewBox = `${x - width / 2} ${y - height / 2} ${width} ${height}`;
  return (
    <View aria-hidden style={[style, styles.untouchable]}>
      {createElement(typeOf('svg'), { width: '100%', height: '100%', viewBox }, ...shapes.map(elementOf))}
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
