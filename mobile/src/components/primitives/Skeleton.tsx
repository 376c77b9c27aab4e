import { radius, space } from '@giftshop/contract/tokens/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../../theme/theme';

interface Props {
  width?: DimensionValue;
  height?: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width = '100%', height = 16, style }: Props) {
  return <View style={[useStyles().block, { width, height }, style]} />;
}

/** Announces its skeletons once as "Loading". Without children it draws three cards. */
export function Loading({ children, style }: { children?: ReactNode; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={[styles.stack, style]}>
      {children ?? [0, 1, 2].map((index) => <Skeleton key={index} height={96} style={styles.card} />)}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  block: { borderRadius: radius.sm, backgroundColor: colors.border, opacity: 0.6 },
  card: { borderRadius: radius.lg },
  stack: { gap: space.sm },
}));
