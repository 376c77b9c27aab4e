import { radius, space } from '@giftshop/contract/tokens/scale';
import { View, type ViewProps } from 'react-native';
import { hairline, makeStyles } from '../../theme/theme';
import { Text } from './Text';

export function Card({ title, style, children, ...rest }: ViewProps & { title?: string }) {
  return (
    <View style={[useStyles().card, style]} {...rest}>
      {!!title && (
        <Text role="heading" variant="lead" weight="semibold">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles((colors) => ({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  divider: { height: hairline, backgroundColor: colors.border },
}));
