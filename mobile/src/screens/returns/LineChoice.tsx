import type { OrderLine } from '@giftshop/contract/orders/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { GiftLine } from '../../components/cart/GiftLine';
import { Icon } from '../../components/primitives/Icon';
import { Tappable } from '../../components/primitives/Tappable';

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
      <GiftLine line={line} size={64} quantity={line.quantity} locale={locale} inButton />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
