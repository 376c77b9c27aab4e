import { maxQuantity } from '@giftshop/contract/cart/limits';
import type { Product, Variant } from '@giftshop/contract/catalog/schemas';
import type { FieldType } from '@giftshop/contract/personalization/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { Icon } from '../../components/primitives/Icon';
import { Stepper } from '../../components/primitives/Stepper';
import { Text } from '../../components/primitives/Text';
import { addToCart } from '../../hooks/cartChanges';
import { openTab } from '../../navigation/root';
import { haptics } from '../../services/device/haptics';
import { toast } from '../../store/overlays';
import { useCramped } from '../../theme/textRoom';
import { useForm } from './form/context';
import { enter } from './form/state';
import { SubmitError, useSubmit } from './form/submit';
import { styleOfLine } from './lines';

const names = new Set<FieldType>(['name', 'petName', 'initials']);
/** These belong to the person, so the next gift must not inherit them. */
const ofOnePerson = new Set<FieldType>([...names, 'date', 'birthMonth', 'birthFlower', 'zodiac']);

/** With large text, what does not fit takes a row of its own. */
const useGrow = () => (useCramped() ? styles.growOrWrap : styles.grow);

const doubleTapMs = 500;

function Added({ onAnother }: { onAnother: () => void }) {
  const { t } = useTranslation();
  const { store, fields, inputs, show } = useForm();
  const grow = useGrow();
  const name = fields.find(({ type }) => names.has(type));
  // These buttons appear under the finger, where the second half of a double tap would clear the name.
  const [tappable, setTappable] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setTappable(true), doubleTapMs);
    return () => clearTimeout(timer);
  }, []);

  function addAnother() {
    onAnother();
    if (!name) return;
    const theirs = fields.filter(({ type }) => ofOnePerson.has(type));
    enter(store, Object.fromEntries(theirs.map(({ id }) => [id, ''])));
    store.setState(({ restarts }) => ({ restarts: restarts + 1 }));
    inputs.get(name.id)?.focus();
    show(name.id);
  }

  return (
    <View style={[styles.added, !tappable && styles.deaf]}>
      <View style={styles.row}>
        <Icon icon={CircleCheck} color="success" active />
        <Text role="alert" variant="lead" weight="semibold" style={grow}>
          {t('product.added')}
        </Text>
        <Button autoFocus label={t('product.viewCart')} onPress={() => openTab('Cart')} />
      </View>
      <Button
        variant="secondary"
        icon={Plus}
        label={t(name ? 'product.anotherName' : 'product.another')}
        onPress={addAnother}
      />
    </View>
  );
}

interface Props {
  product: Product;
  variant: Variant;
  /** The quantity is the page's, since this bar moves when the phone is turned. */
  wanted: number;
  onWant: (quantity: number) => void;
  onAdded: (outcome: 'saved' | 'queued') => void;
}

/** Quantity and Add to cart; then the next steps, until the form or the style changes. */
export function BuyBar({ product, variant, wanted, onWant, onAdded }: Props) {
  const { t } = useTranslation();
  const { store } = useForm();
  const grow = useGrow();
  const [addedStyleId, setAddedStyleId] = useState<string>();
  const most = Math.min(maxQuantity, variant.stock ?? maxQuantity);
  const quantity = Math.min(wanted, most);

  const submission = useSubmit(async (personalization) => {
    const { id: productId, title, fields } = product;
    const outcome = await addToCart({
      productId,
      title,
      fields,
      personalization,
      quantity,
      ...styleOfLine(variant),
    });
    haptics.success();
    if (outcome === 'queued') toast(t('product.queued'));
    AccessibilityInfo.announceForAccessibility(t('product.added'));
    store.setState({ submitted: false });
    setAddedStyleId(variant.id);
    onWant(1);
    onAdded(outcome);
  });

  useEffect(() => {
    if (!addedStyleId) return;
    return store.subscribe((now, before) => now.values === before.values || setAddedStyleId(undefined));
  }, [store, addedStyleId]);

  if (addedStyleId === variant.id) return <Added onAnother={() => setAddedStyleId(undefined)} />;
  if (most === 0) return <Button size="large" label={t('catalog.card.soldOut')} disabled />;
  return (
    <>
      <SubmitError submission={submission} />
      <View style={styles.row}>
        <View>
          <Stepper value={quantity} max={most} onChange={onWant} />
        </View>
        <Button
          size="large"
          label={t('product.addToCart')}
          busy={submission.busy}
          onPress={submission.start}
          style={grow}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  added: { gap: space.xs },
  deaf: { pointerEvents: 'none' },
  grow: { flex: 1 },
  growOrWrap: { flexGrow: 1 },
});
