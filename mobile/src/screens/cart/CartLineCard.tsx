import { maxQuantity } from '@giftshop/contract/cart/limits';
import { isObtainable } from '@giftshop/contract/cart/lines';
import { space } from '@giftshop/contract/tokens/scale';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GiftLine } from '../../components/cart/GiftLine';
import { Card } from '../../components/primitives/Card';
import { IconButton } from '../../components/primitives/IconButton';
import { Price } from '../../components/primitives/Price';
import { StatusPill } from '../../components/primitives/StatusPill';
import { Stepper } from '../../components/primitives/Stepper';
import { Text } from '../../components/primitives/Text';
import { addToCart, removeCartLine, setQuantity } from '../../hooks/cartChanges';
import { toastError } from '../../hooks/errors';
import { useFormat } from '../../hooks/format';
import { openProduct } from '../../navigation/root';
import type { ShownLine } from '../../services/cache/shownCart';
import { toast } from '../../store/overlays';

export const CartLineCard = memo(function CartLineCard({ line, late }: { line: ShownLine; late: boolean }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { id, productId, title, quantity, unitPrice, wasPrice, problem, stock, queued } = line;
  const obtainable = isObtainable(line);

  function remove() {
    removeCartLine(line);
    // The personalization goes with the line, so a slip of the thumb must not cost it.
    const undo = { label: t('cart.undo'), onPress: () => void addToCart(line).catch(toastError) };
    toast(t('cart.removed'), { action: obtainable ? undo : undefined });
  }

  return (
    <Card testID="cart-line" style={styles.card}>
      {/* Keyed, so that a recycled card never shows one gift's name on another's picture. */}
      <GiftLine key={id} line={line} size={96}>
        {problem && <StatusPill label={t(`cart.problems.${problem}`, { stock })} tone="danger" />}
        {queued && <StatusPill label={t('cart.queued')} />}
        {late && <StatusPill label={t('cart.afterChristmas')} tone="warning" />}
        {obtainable && <Price price={unitPrice * quantity} wasPrice={wasPrice && wasPrice * quantity} />}
        {obtainable && quantity > 1 && (
          <Text variant="caption" color="muted">
            {t('cart.each', { price: money(unitPrice) })}
          </Text>
        )}
      </GiftLine>
      <View style={styles.actions}>
        {/* The server cannot change a line that it does not have yet. */}
        {obtainable && (
          <Stepper
            value={quantity}
            max={Math.min(maxQuantity, stock ?? maxQuantity)}
            disabled={queued}
            onChange={(wanted) => setQuantity(line, wanted)}
          />
        )}
        <View style={styles.gap} />
        {problem !== 'unavailable' && (
          <IconButton
            icon={Pencil}
            size={20}
            label={t('cart.editLine', { title })}
            disabled={queued}
            onPress={() => openProduct({ productId, cartLineId: id })}
          />
        )}
        <IconButton icon={Trash} size={20} label={t('cart.removeLine', { title })} onPress={remove} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.sm },
  actions: { flexDirection: 'row', alignItems: 'center' },
  gap: { flex: 1 },
});
