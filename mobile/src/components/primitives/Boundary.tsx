import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

/** Covers its parent. A browser lays out a change inside such a box by itself, instead of the whole page. */
export const { contained } = StyleSheet.create({
  contained: { ...StyleSheet.absoluteFill, ...Platform.select({ web: { contain: 'strict' } }) },
});

/** For a block of a long page. While it is out of sight, a browser leaves it out of every frame. */
export const { skippedOutOfSight } = StyleSheet.create({
  skippedOutOfSight: {
    ...(Platform.OS === 'web' &&
      ({ contentVisibility: 'auto', containIntrinsicHeight: 'auto 400px' } as object)),
  },
});

/** Hides what is inside and keeps it mounted. A browser then neither lays it out nor paints it. */
export const { unseen } = StyleSheet.create({
  unseen: Platform.select<object>({ web: { contentVisibility: 'hidden' }, default: { opacity: 0 } }),
});

/** For what changes with every keystroke. In a browser `style` must give it its size; on a phone it adds nothing. */
export function Boundary({ style, children }: { style: StyleProp<ViewStyle>; children: ReactNode }) {
  if (Platform.OS !== 'web') return children;
  return (
    <View style={style}>
      <View style={contained}>{children}</View>
    </View>
  );
}
