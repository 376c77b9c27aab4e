import type { Variant } from '@giftshop/contract/catalog/schemas';
import { pictureUrl } from '@giftshop/contract/personalization/picture-urls';
import { radius } from '@giftshop/contract/tokens/scale';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { prefetchBlank } from '../../components/personalization/Preview';
import { Chip, ChipGroup } from '../../components/primitives/Chip';
import { Picture } from '../../components/primitives/Picture';
import { Text } from '../../components/primitives/Text';
import { haptics } from '../../services/device/haptics';

/** How long the chosen style's pictures have the network to themselves. */
const headStartMs = 1000;

interface Props {
  variants: Variant[];
  chosenId: string;
  onChoose: (variantId: string) => void;
}

export function Styles({ variants, chosenId, onChoose }: Props) {
  const { t } = useTranslation();
  useEffect(() => {
    const timer = setTimeout(
      () => variants.forEach(({ artwork }) => artwork && prefetchBlank(artwork.blank)),
      headStartMs,
    );
    return () => clearTimeout(timer);
  }, [variants]);
  return (
    <View>
      <Text weight="medium">{t('product.style')}</Text>
      <ChipGroup radioLabel={t('product.style')}>
        {variants.map(({ id, styleName, stock, artwork, imageUrls }) => (
          <Chip
            key={id}
            role="radio"
            label={styleName}
            detail={stock === 0 ? t('catalog.card.soldOut') : undefined}
            selected={id === chosenId}
            leading={
              <View style={styles.swatch}>
                <Picture
                  url={artwork ? pictureUrl(artwork, 'front', 200) : imageUrls[0]}
                  style={styles.product}
                />
              </View>
            }
            onPress={() => {
              haptics.choice();
              onChoose(id);
            }}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 28, height: 28, marginLeft: -10, borderRadius: radius.pill, overflow: 'hidden' },
  // Less of the scene, but still the product's edge: a frame's colour is nowhere else.
  product: { width: 38, height: 38, margin: -5 },
});
