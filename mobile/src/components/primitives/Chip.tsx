import { controlHeight, space, touchTarget } from '@giftshop/contract/tokens/scale';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, roundEnds } from '../../theme/theme';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends Omit<TappableProps, 'children'> {
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** A swatch or a thumbnail before the label. */
  leading?: ReactNode;
  /** Quieter text after the label, such as a count. */
  detail?: string;
  /** White with a border, for a chip that lies on the page's grey. */
  outlined?: boolean;
}

/** With `selected` it is a checkbox, unless `role` says radio or button. */
export function Chip({
  label,
  selected,
  role,
  icon,
  trailingIcon,
  leading,
  detail,
  outlined,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const ink = selected ? 'onAction' : 'ink';
  const kind = role ?? (selected === undefined ? 'button' : 'checkbox');
  return (
    <Tappable
      label={detail ? `${label}, ${detail}` : label}
      role={kind}
      selected={kind === 'button' ? undefined : selected}
      style={[styles.target, style]}
      {...rest}
    >
      <View style={[styles.pill, outlined && !selected && styles.outlined, selected && styles.selected]}>
        {leading}
        {icon && <Icon icon={icon} size={16} color={ink} />}
        <Text weight="medium" color={ink} style={styles.label}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="caption" color={selected ? ink : 'mutedOnGrey'} maxFontSizeMultiplier={1.4}>
            {detail}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={ink} />}
      </View>
    </Tappable>
  );
}

/** Chips that wrap. Give `radioLabel` when exactly one can be chosen. */
export function ChipGroup({ children, radioLabel }: { children: ReactNode; radioLabel?: string }) {
  return (
    <View role={radioLabel ? 'radiogroup' : undefined} aria-label={radioLabel} style={useStyles().group}>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  target: {
    maxWidth: '100%',
    paddingVertical: (touchTarget - controlHeight.small) / 2,
    borderRadius: roundEnds,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: controlHeight.small,
    paddingHorizontal: 14,
    borderRadius: roundEnds,
    backgroundColor: colors.inset,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  selected: { backgroundColor: colors.action },
  label: { flexShrink: 1, minWidth: 0 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
}));
