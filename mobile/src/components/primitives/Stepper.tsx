import { radius } from '@giftshop/contract/tokens/scale';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  value: number;
  min?: number;
  max: number;
  disabled?: boolean;
  onChange: (value: number) => void;
}

export function Stepper({ value, min = 1, max, disabled, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="group" aria-label={t('common.quantity')} style={styles.stepper}>
      <IconButton
        icon={Minus}
        size={16}
        label={t('common.decrease')}
        disabled={disabled || value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" weight="semibold" center style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        size={16}
        label={t('common.increase')}
        disabled={disabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  value: { minWidth: 18, fontVariant: ['tabular-nums'] },
}));
