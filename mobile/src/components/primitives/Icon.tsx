import { iconStyle } from '@giftshop/contract/tokens/scale';
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { useColors, type Colour } from '../../theme/theme';

interface Props {
  icon: LucideIcon;
  size?: number;
  color?: Colour;
  active?: boolean;
  filled?: boolean;
}

/** Decoration only: the control or the text beside it carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = iconStyle.size,
  color = 'ink',
  active,
  filled,
}: Props) {
  const ink = useColors()[color];
  const stroke = active || size < 18 ? iconStyle.activeStroke : iconStyle.stroke;
  return (
    <Glyph
      aria-hidden
      size={size}
      color={ink}
      fill={filled ? ink : 'none'}
      strokeWidth={stroke}
      style={fixed}
    />
  );
});

const fixed = { flexShrink: 0 };
