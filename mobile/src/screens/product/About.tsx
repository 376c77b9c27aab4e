import type { Product, Variant } from '@giftshop/contract/catalog/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SimilarGifts } from '../../components/catalog/Suggestions';
import { skippedOutOfSight } from '../../components/primitives/Boundary';
import { Row, RowGroup } from '../../components/primitives/Rows';
import { Text } from '../../components/primitives/Text';
import { attachDesignDraft } from '../../store/support';
import { useOpenTypefaces } from '../../store/typefaces';
import { ShippingRows } from './Delivery';
import { useForm } from './form/context';
import { Section } from './Section';

interface Props {
  product: Product;
  variant: Variant;
  live: boolean;
}

/** What follows the form: the description, shipping and returns, help, and more ideas. */
export const About = memo(function About({ product, variant, live }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store, check } = useForm();

  function askForDesign() {
    const { values } = check(store.getState().values, useOpenTypefaces.getState());
    attachDesignDraft({ productId: product.id, variantId: variant.id, personalization: values });
    navigation.navigate('NewSupportThread', { productId: product.id });
  }

  return (
    <>
      {!!product.description && (
        <Section title={t('product.about')}>
          <Text color="mutedOnGrey">{product.description}</Text>
        </Section>
      )}
      <View style={[styles.rest, skippedOutOfSight]}>
        <RowGroup>
          <ShippingRows variant={variant} live={live && variant.stock !== 0} />
          <Row icon={Undo2} label={t('product.returns.title')} hint={t('product.returns.hint')} />
          <Row
            icon={MessageCircle}
            label={t('product.custom.title')}
            hint={t('product.custom.hint')}
            onPress={askForDesign}
          />
        </RowGroup>
        <SimilarGifts productId={product.id} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({ rest: { gap: space.md, padding: space.md, paddingTop: space.xs } });
