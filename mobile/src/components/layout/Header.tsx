import { space, touchTarget } from '@giftshop/contract/tokens/scale';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { goBack } from '../../navigation/root';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';

export function BackButton({ variant }: { variant?: 'floating' }) {
  const { t } = useTranslation();
  return (
    <IconButton icon={ChevronLeft} size={24} variant={variant} label={t('common.back')} onPress={goBack} />
  );
}

export interface HeaderProps {
  title?: string;
  /** A tab's large title, with no Back. */
  tab?: boolean;
  /** Buttons on the right. */
  actions?: ReactNode;
}

export function Header({ title, tab, actions }: HeaderProps) {
  return (
    <View style={[styles.bar, tab && styles.tabBar]}>
      {!tab && <BackButton />}
      <Text
        role="heading"
        variant={tab ? 'tabTitle' : 'section'}
        numberOfLines={1}
        maxFontSizeMultiplier={tab ? 1.2 : 1.4}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTarget + space.xs,
    paddingLeft: space.xxs,
    paddingRight: space.xs,
  },
  tabBar: { minHeight: touchTarget + space.md, paddingLeft: space.md },
  title: { flex: 1 },
});
