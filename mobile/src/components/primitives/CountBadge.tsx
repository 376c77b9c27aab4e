import { radius } from '@giftshop/contract/tokens/scale';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { Text } from './Text';

/** Lies over an icon's corner. The control's own label says the number. */
export function CountBadge({ count, style }: { count?: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text weight="semibold" color="onNight" center maxFontSizeMultiplier={1} style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -4,
    left: 14,
    // A row lets the number be wider than the room that is left over the icon.
    flexDirection: 'row',
    justifyContent: 'center',
    minWidth: 16,
    paddingHorizontal: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.saleBadge,
  },
  count: { fontSize: 10, lineHeight: 16 },
}));
