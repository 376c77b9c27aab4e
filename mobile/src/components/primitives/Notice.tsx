import { radius, space } from '@giftshop/contract/tokens/scale';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, useColors, type Tone } from '../../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export const toneIcons: Record<Tone, LucideIcon> = {
  neutral: Info,
  gold: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface Props {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Detail or buttons under the message. */
  children?: ReactNode;
}

/** An inline message: a refusal from the server, a warning, a reassurance. */
export function Notice({ message, tone = 'neutral', icon, children }: Props) {
  const { text, tint } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: useColors()[tint] }]}
    >
      <Icon icon={icon ?? toneIcons[tone]} size={20} color={text} />
      <View style={styles.body}>
        <Text weight="medium" color={text}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.xs, padding: space.sm, borderRadius: radius.md },
  body: { flex: 1, gap: space.xxs, alignItems: 'flex-start' },
});
