import { viewBoxOf, type Box, type Shape } from '@giftshop/contract/personalization/engine/shapes';
import { createElement, useEffect, useState, type ElementType, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { ClipPath, Defs, G, Image, LinearGradient, Path, Stop } from 'react-native-svg';

const components: Record<Shape['tag'], ElementType> = {
  g: G,
  path: Path,
  image: Image,
  defs: Defs,
  clipPath: ClipPath,
  linearGradient: LinearGradient,
  stop: Stop,
};

const elements = new WeakMap<Shape, ReactElement>();

/**
 * A shape that the engine reuses keeps its element, so React skips all that is inside. A memoized
 * wrapper would not do: a gradient reads the props of its own children.
 */
function elementOf(shape: Shape): ReactElement {
  const element =
    elements.get(shape) ??
    createElement(components[shape.tag], shape.attributes, ...(shape.children ?? []).map(elementOf));
  elements.set(shape, element);
  return element;
}

/** Calls `show` with each new value, until the function that it returns is called. */
export type Follow<Value> = (show: (value: Value) => void) => () => void;

export interface DrawingProps {
  shapes: readonly Shape[];
  /** Brings newer shapes without waiting for the parent to render, so that a keystroke redraws nothing else. */
  follow?: Follow<readonly Shape[]>;
  /** The part of the shapes' plane to show. */
  view: Box;
  /** By default it covers its parent. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** The engine's shapes, on screen. */
export function Drawing({ shapes, follow, view, style = StyleSheet.absoluteFill, testID }: DrawingProps) {
  const [ahead, setAhead] = useState<{ of: readonly Shape[]; shapes: readonly Shape[] }>();
  useEffect(() => follow?.((newer) => setAhead({ of: shapes, shapes: newer })), [follow, shapes]);
  const shown = ahead?.of === shapes ? ahead.shapes : shapes;
  return (
    <View aria-hidden testID={testID} style={[style, styles.untouchable]}>
      {createElement(
        Svg,
        { width: '100%', height: '100%', viewBox: viewBoxOf(view) },
        ...shown.map(elementOf),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
