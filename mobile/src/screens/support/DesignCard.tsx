import type { AttachedDesign } from '@giftshop/contract/support/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { StyleSheet, View } from 'react-native';
import { LinePicture } from '../../components/personalization/LinePicture';
import { LineValues } from '../../components/personalization/LineValues';
import { Card } from '../../components/primitives/Card';
import { Text } from '../../components/primitives/Text';

/** The gift that a thread is about, as the shopper had filled it in. */
export function DesignCard({ design }: { design: AttachedDesign }) {
  return (
    <Card style={styles.card}>
      <LinePicture line={design} size={80} />
      <View style={styles.words}>
        <Text weight="semibold">{design.title}</Text>
        <Text color="muted">{design.styleName}</Text>
        <LineValues line={design} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: space.sm },
  words: { flex: 1, gap: 2 },
});
