import { space } from '@giftshop/contract/tokens/scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCramped } from '../../theme/textRoom';

interface Props {
  picture: ReactNode;
  /** For a few short lines, which then stand level with the picture's middle. */
  centred?: boolean;
  children: ReactNode;
}

/** Lines of text beside a picture, or under it when the text is large. */
export function Illustrated({ picture, centred, children }: Props) {
  const cramped = useCramped();
  return (
    <View style={[styles.both, !cramped && styles.row, !cramped && centred && styles.centred]}>
      {picture}
      <View style={[styles.words, !cramped && styles.beside]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  both: { flexGrow: 1, flexShrink: 1, gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  centred: { alignItems: 'center' },
  words: { gap: 2 },
  beside: { flex: 1 },
});
