import { space } from '@giftshop/contract/tokens/scale';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { makeStyles } from '../../theme/theme';

interface Props {
  title: string;
  lead: string;
  footer?: ReactNode;
  children?: ReactNode;
}

export function SignInFrame({ title, lead, footer, children }: Props) {
  const styles = useStyles();
  return (
    <Screen footer={footer}>
      <View style={styles.intro}>
        <View style={styles.mark}>
          <Icon icon={Gift} size={28} color="gold" />
        </View>
        <Text role="heading" variant="tabTitle">
          {title}
        </Text>
        <Text variant="lead" color="mutedOnGrey">
          {lead}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  intro: { alignItems: 'flex-start', gap: space.xs, paddingVertical: space.xs },
  mark: { padding: 14, marginBottom: space.xs, borderRadius: space.md, backgroundColor: colors.night },
}));
