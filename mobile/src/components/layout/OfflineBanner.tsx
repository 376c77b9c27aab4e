import { space } from '@giftshop/contract/tokens/scale';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '../../hooks/network';
import { makeStyles } from '../../theme/theme';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon icon={WifiOff} size={14} color="onNight" />
      <Text variant="caption" weight="semibold" color="onNight">
        {t('common.offline')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: 6,
    backgroundColor: colors.night,
  },
}));
