import type { OrderLine } from '@giftshop/contract/orders/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { LinePicture } from '../../components/personalization/LinePicture';
import { LineValues } from '../../components/personalization/LineValues';
import { Icon } from '../../components/primitives/Icon';
import { Tappable } from '../../components/primitives/Tappable';
import { Text } from '../../components/primitives/Text';

interface Props {
  line: OrderLine;
  locale: string;
  selected: boolean;
  onToggle: () => void;
}

export function LineChoice({ line, locale, selected, onToggle }: Props) {
  const style = `${line.styleName} × ${line.quantity}`;
  // Two stockings differ only in the name on them.
  const values = line.fields.flatMap(({ id, type }) =>
    type === 'photo' ? [] : (line.personalization[id] ?? []),
  );
  return (
    <Tappable
      role="checkbox"
      label={[line.title, style, ...values].join(', ')}
      selected={selected}
      onPress={onToggle}
      style={styles.line}
    >
      <Icon icon={selected ? CircleCheck : Circle} color={selected ? 'ink' : 'muted'} active={selected} />
      <LinePicture line={line} size={64} locale={locale} />
      <View style={styles.words}>
        <Text weight="medium">{line.title}</Text>
        <Text color="muted">{style}</Text>
        <LineValues line={line} locale={locale} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, gap: 2 },
});
