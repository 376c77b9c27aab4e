import { radius, space } from '@giftshop/contract/tokens/scale';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { tones, useColors, type Tone } from '../../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function StatusPill({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}) {
  const { text, tint } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: useColors()[tint] }]}>
      {icon && <Icon icon={icon} size={12} color={text} />}
      <Text variant="caption" weight="semibold" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xxs,
    paddingHorizontal: space.xs,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
