import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

/** As high as its content, and scrolls only when that does not fit. On a phone a plain `ScrollView` takes all the room. */
export function FittedScroll(props: ScrollViewProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.fitted}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ fitted: { flexGrow: 0 } });
