import type { ProductCard } from '@giftshop/contract/catalog/schemas';
import Globe from 'lucide-react-native/icons/globe';
import PackageX from 'lucide-react-native/icons/package-x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { CardPicture } from '../../components/personalization/CardPicture';
import { EmptyState } from '../../components/primitives/EmptyState';
import { QueryState } from '../../components/primitives/QueryState';
import { Loading, Skeleton } from '../../components/primitives/Skeleton';
import { knownCard } from '../../hooks/catalog';
import { isGone } from '../../hooks/errors';
import { useIsLive } from '../../hooks/network';
import { useDesign } from '../../hooks/personalization';
import { useProduct } from '../../hooks/product';
import type { ScreenProps } from '../../navigation/routes';
import { useSite } from '../../store/site';
import { CartLineEditor, OrderLineEditor } from './LineEditors';
import { PriceBlock } from './PriceBlock';
import { ProductLayout, useMeasures } from './ProductLayout';
import { ProductPage } from './ProductPage';
import { Section } from './Section';

/** All that the tapped card knew, in the places that it will have on the page. */
function Opening({ card }: { card: ProductCard }) {
  const { gallerySize } = useMeasures();
  // Fetched beside the product instead of after it.
  useDesign(card.artwork?.designId);
  return (
    <ProductLayout
      shown={{ productId: card.id, variantId: card.variantId, title: card.title }}
      gallery={<CardPicture card={card} style={{ width: gallerySize, height: gallerySize }} />}
    >
      <Section>
        <PriceBlock title={card.title} price={card.price} reduction={card} />
        <Loading>
          <Skeleton width="60%" />
          <Skeleton height={44} />
          <Skeleton height={120} />
        </Loading>
      </Section>
    </ProductLayout>
  );
}

function ProductToBuy({ route: { params }, navigation }: ScreenProps<'Product'>) {
  const { t } = useTranslation();
  const site = useSite();
  const query = useProduct(params.productId);
  const live = useIsLive(query);
  const product = query.data;
  const firstStyle = product?.variants[0];
  const card = knownCard(params.productId);
  const title = product?.title ?? card?.title;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (isGone(query.error) || (product && !firstStyle)) {
    const action = { label: t('home.browseAll'), onPress: () => navigation.replace('Results') };
    return (
      <Screen>
        <EmptyState icon={PackageX} title={t('product.gone')} action={action} />
      </Screen>
    );
  }
  // Its prices are in another currency, and this site's cart would refuse it.
  if (product && product.siteId !== site.id) {
    const action = { label: t('product.elsewhere.action'), onPress: () => navigation.navigate('SitePicker') };
    return (
      <Screen>
        <EmptyState
          icon={Globe}
          title={t('product.elsewhere.title')}
          message={t('product.elsewhere.message', { region: site.region })}
          action={action}
        />
      </Screen>
    );
  }
  if (product && firstStyle) {
    return (
      <ProductPage
        product={product}
        firstStyle={firstStyle}
        linkedStyleId={params.variantId}
        fromWishlist={params.fromWishlist}
        live={live}
      />
    );
  }
  if (card && query.isFetching) return <Opening card={card} />;
  return (
    <Screen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

export function Product(props: ScreenProps<'Product'>) {
  const { productId, cartLineId, orderId, orderLineId } = props.route.params;
  if (orderId && orderLineId) return <OrderLineEditor orderId={orderId} lineId={orderLineId} />;
  if (cartLineId) return <CartLineEditor productId={productId} lineId={cartLineId} />;
  return <ProductToBuy key={productId} {...props} />;
}
