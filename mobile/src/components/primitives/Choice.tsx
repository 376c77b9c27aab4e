import { radius, space } from '@giftshop/contract/tokens/scale';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

/** One of several options that each need more than a line of text. */
export function Choice({ selected, children, ...rest }: Omit<TappableProps, 'style'>) {
  const styles = useStyles();
  return (
    <Tappable role="radio" selected={selected} style={[styles.choice, selected && styles.selected]} {...rest}>
      <Icon
        icon={selected ? CircleCheck : Circle}
        size={20}
        color={selected ? 'ink' : 'muted'}
        active={selected}
      />
      <View style={styles.content}>{children}</View>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  choice: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.ink },
  content: { flex: 1, gap: space.xxs },
}));
