import type { Product, Variant } from '@giftshop/contract/catalog/schemas';
import { radius, space } from '@giftshop/contract/tokens/scale';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '../../components/primitives/Notice';
import { Text } from '../../components/primitives/Text';
import { useRecordView } from '../../hooks/suggestions';
import { removeFromWishlist } from '../../hooks/wishlist';
import { useSite } from '../../store/site';
import { About } from './About';
import { BuyBar } from './BuyBar';
import { DeliveryPromise } from './Delivery';
import { finishDraft, openingStyleId, openingValues, useKeepDraft } from './draft';
import { FormContext } from './form/context';
import { Fields } from './form/Fields';
import { useFormFor } from './form/useFormFor';
import { CloseUp } from './preview/CloseUp';
import { Gallery } from './preview/Gallery';
import { PriceBlock } from './PriceBlock';
import { ProductLayout, useMeasures } from './ProductLayout';
import { Section } from './Section';
import { Styles } from './Styles';
import { useAskBeforeLeaving } from './useAskBeforeLeaving';

interface Props {
  product: Product;
  firstStyle: Variant;
  linkedStyleId: string | undefined;
  fromWishlist: boolean | undefined;
  /** False for a page from the offline cache. */
  live: boolean;
}

export function ProductPage({ product, firstStyle, linkedStyleId, fromWishlist, live }: Props) {
  const { t } = useTranslation();
  const { id: productId, title, fields, variants } = product;
  const [styleId, setStyleId] = useState(() => openingStyleId(product, linkedStyleId));
  const variant = variants.find(({ id }) => id === styleId) ?? firstStyle;
  const [wanted, setWanted] = useState(1);
  const { wide, gallerySize, covered } = useMeasures();
  const { form, ...refs } = useFormFor({
    fields,
    artwork: variant.artwork,
    locale: useSite().locale,
    initialValues: () => openingValues(product, variant),
    covered,
    followFocus: !wide,
  });
  useKeepDraft(form.store, variant);
  useRecordView(productId);
  const uploading = useStore(form.store, ({ uploading }) => uploading.length > 0);
  useAskBeforeLeaving(uploading, t('personalization.photo.leaveUploading'));
  // The picture, the price and the button do not wait for what lies under them.
  const topIsDrawn = useDeferredValue(true, false);

  function onAdded(outcome: 'saved' | 'queued') {
    finishDraft(productId);
    if (fromWishlist && outcome === 'saved') void removeFromWishlist(productId);
  }

  const soldOut = variants.every(({ stock }) => stock === 0);
  const hasForm = fields.length > 0;
  return (
    <FormContext value={form}>
      <ProductLayout
        {...refs}
        shown={{ productId, variantId: variant.id, title }}
        gallery={<Gallery title={title} variant={variant} size={gallerySize} />}
        closeUp={hasForm && <CloseUp />}
        below={topIsDrawn && <About product={product} variant={variant} live={live} />}
        footer={
          <BuyBar product={product} variant={variant} wanted={wanted} onWant={setWanted} onAdded={onAdded} />
        }
      >
        <Section>
          <PriceBlock title={title} price={variant.salePrice} reduction={variant} />
          {variant.stock === 0 ? (
            <Notice tone="warning" message={t(soldOut ? 'product.soldOut' : 'product.styleSoldOut')} />
          ) : (
            <DeliveryPromise
              variant={variant}
              isChristmasGift={product.occasionTags.includes('christmas')}
              live={live}
            />
          )}
          {variants.length > 1 && <Styles variants={variants} chosenId={variant.id} onChoose={setStyleId} />}
        </Section>
        {hasForm && (
          <Section>
            <View>
              <Text role="heading" variant="lead" weight="semibold">
                {t('product.personalize')}
              </Text>
              <Text variant="caption" color="mutedOnGrey">
                {t(variant.artwork ? 'product.madeAsShown' : 'product.madeAsTyped')}
              </Text>
            </View>
            {!variant.artwork && (
              <View style={styles.textPreview}>
                <CloseUp testID="live-preview" />
              </View>
            )}
            {topIsDrawn && <Fields />}
          </Section>
        )}
      </ProductLayout>
    </FormContext>
  );
}

const styles = StyleSheet.create({
  textPreview: { overflow: 'hidden', marginBottom: space.xxs, borderRadius: radius.md },
});
