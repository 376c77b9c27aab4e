import { radius, space } from '@giftshop/contract/tokens/scale';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon icon={icon} size={32} color="mutedOnGrey" />
      </View>
      <Text role="heading" variant="section" center style={styles.text}>
        {title}
      </Text>
      {!!message && (
        <Text color="mutedOnGrey" center style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button label={action.label} onPress={() => action.onPress()} style={styles.action} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  disc: { padding: 20, marginBottom: space.xs, borderRadius: radius.pill, backgroundColor: colors.inset },
  text: { maxWidth: 320 },
  action: { marginTop: space.sm },
}));
