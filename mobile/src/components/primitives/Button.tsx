import { controlHeight, space, touchTarget } from '@giftshop/contract/tokens/scale';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View } from 'react-native';
import { makeStyles, roundEnds, useColors } from '../../theme/theme';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const inks = {
  primary: 'onAction',
  secondary: 'ink',
  quiet: 'ink',
  danger: 'danger',
  onNight: 'night',
} as const;

interface Props extends Omit<TappableProps, 'children'> {
  variant?: keyof typeof inks;
  size?: keyof typeof controlHeight;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon,
  busy,
  onPress,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const ink = inks[variant];
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.target, style]}
      {...rest}
    >
      <View
        style={[
          styles.pill,
          styles[variant],
          size === 'small' && styles.small,
          { minHeight: controlHeight[size] },
        ]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={colors[ink]} />
        ) : (
          icon && <Icon icon={icon} size={18} color={ink} active />
        )}
        <Text
          variant={size === 'large' ? 'lead' : 'body'}
          weight="semibold"
          color={ink}
          center
          maxFontSizeMultiplier={size === 'large' ? 1.7 : 2}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: touchTarget, maxWidth: '100%', justifyContent: 'center', borderRadius: roundEnds },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxs,
    borderRadius: roundEnds,
  },
  small: { paddingHorizontal: space.md },
  label: { flexShrink: 1, minWidth: 0 },
  primary: { backgroundColor: colors.action },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  quiet: { paddingHorizontal: space.xs },
  danger: { backgroundColor: colors.dangerTint },
  onNight: { backgroundColor: colors.onNight },
}));
