import type { OrderLine } from '@giftshop/contract/orders/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipGroup } from '../../components/primitives/Chip';
import { Notice } from '../../components/primitives/Notice';
import { RetryNotice } from '../../components/primitives/QueryState';
import { Skeleton } from '../../components/primitives/Skeleton';
import { Text } from '../../components/primitives/Text';
import { isGone } from '../../hooks/errors';
import { useProduct } from '../../hooks/product';

interface Props {
  line: OrderLine;
  chosen: string | null;
  onChoose: (variantId: string) => void;
}

/** The styles that a line can be exchanged for: those of its own product. */
export function StyleChoice({ line, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const { data: product, error, refetch } = useProduct(line.productId);
  if (isGone(error)) return <Notice tone="warning" message={t('returns.notExchangeable')} />;
  if (!product)
    return error ? <RetryNotice error={error} onRetry={() => refetch()} /> : <Skeleton height={44} />;
  return (
    <View>
      <Text weight="medium">{t('returns.style')}</Text>
      <ChipGroup radioLabel={t('returns.style')}>
        {product.variants.map(({ id, styleName, stock }) => (
          <Chip
            key={id}
            role="radio"
            label={styleName}
            detail={
              stock === 0 ? t('returns.soldOut') : id === line.variantId ? t('returns.sameStyle') : undefined
            }
            disabled={stock === 0}
            selected={id === chosen}
            onPress={() => onChoose(id)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
