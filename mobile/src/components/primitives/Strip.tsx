import { space } from '@giftshop/contract/tokens/scale';
import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

/** A row that scrolls sideways, out to the screen's edges through its parent's standard padding. */
export function Strip({
  gap = space.xs,
  ...rest
}: ScrollViewProps & { gap?: number; ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.content, { gap }]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.md },
  content: { paddingHorizontal: space.md },
});
