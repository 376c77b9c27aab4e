import { controlHeight, radius, touchTarget } from '@giftshop/contract/tokens/scale';
import type { LucideIcon } from 'lucide-react-native';
import { makeStyles, type Colour } from '../../theme/theme';
import { BareView } from './Bare';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: LucideIcon;
  /** `floating` sits on a picture. */
  variant?: 'plain' | 'inset' | 'floating';
  color?: Colour;
  filled?: boolean;
  size?: number;
}

/** Children, such as an unread dot, are drawn over the icon. */
export function IconButton({
  icon,
  variant = 'plain',
  color,
  filled,
  size,
  style,
  children,
  ...rest
}: Props) {
  const styles = useStyles();
  return (
    <Tappable style={[styles.target, style]} {...rest}>
      <BareView style={[styles.disc, variant !== 'plain' && styles[variant]]}>
        <Icon
          icon={icon}
          color={color}
          filled={filled}
          size={size ?? (variant === 'plain' ? undefined : 20)}
        />
        {children}
      </BareView>
    </Tappable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill } as const;
const useStyles = makeStyles((colors) => ({
  target: { ...centred, width: touchTarget, height: touchTarget },
  disc: { ...centred, width: controlHeight.small, height: controlHeight.small },
  inset: { backgroundColor: colors.inset },
  floating: { backgroundColor: colors.floating },
}));
