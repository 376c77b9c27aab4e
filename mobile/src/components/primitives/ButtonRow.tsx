import { space } from '@giftshop/contract/tokens/scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The main button takes the room that the other leaves. Where their words need more, each gets a row. */
export function ButtonRow({ lesser, main }: { lesser?: ReactNode; main: ReactNode }) {
  return (
    <View style={styles.row}>
      {!!lesser && <View style={styles.lesser}>{lesser}</View>}
      <View style={styles.main}>{main}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, width: '100%' },
  lesser: { flexGrow: 1, maxWidth: '100%' },
  main: { flexGrow: 100, maxWidth: '100%' },
});
