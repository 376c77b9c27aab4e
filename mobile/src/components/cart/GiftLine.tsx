import type { LineItem } from '@giftshop/contract/cart/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinePicture } from '../personalization/LinePicture';
import { LineValues } from '../personalization/LineValues';
import { Text } from '../primitives/Text';

interface Props {
  line: Pick<LineItem, 'title' | 'styleName' | 'artwork' | 'imageUrl' | 'fields' | 'personalization'>;
  size?: number;
  /** Shown after the style. */
  quantity?: number;
  locale?: string;
  /** Under the text: a price, a status. */
  children?: ReactNode;
}

/** A gift as it will be made: its picture and every value, letter for letter. */
export function GiftLine({ line, size = 72, quantity, locale, children }: Props) {
  const style = [line.styleName, quantity && `× ${quantity}`].filter(Boolean).join(' ');
  return (
    <View style={styles.line}>
      <LinePicture line={line} size={size} locale={locale} />
      <View style={styles.words}>
        <Text weight="semibold">{line.title}</Text>
        {!!style && <Text color="muted">{style}</Text>}
        <LineValues line={line} locale={locale} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: space.sm },
  words: { flex: 1, gap: 2 },
});
