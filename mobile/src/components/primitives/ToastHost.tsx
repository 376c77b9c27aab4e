import { radius, space, touchTarget } from '@giftshop/contract/tokens/scale';
import { useEffect } from 'react';
import { AccessibilityInfo, Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useOverlays, type ToastMessage } from '../../store/overlays';
import { useEntrance } from '../../theme/motion';
import { useCramped } from '../../theme/textRoom';
import { hairline, makeStyles, tones } from '../../theme/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { toneIcons } from './Notice';
import { Text } from './Text';

/** Shows what `toast()` said, under the header so that Back stays within reach. */
export function ToastHost() {
  const current = useOverlays((state) => state.toast);
  const top = useSafeAreaInsets().top + touchTarget + space.sm;
  return (
    <View role="status" style={[useStyles().host, { top }]}>
      {current && <Bubble key={current.id} {...current} />}
    </View>
  );
}

function Bubble({ message, tone = 'success', action }: ToastMessage) {
  const styles = useStyles();
  const entrance = useEntrance(-space.lg);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(dismissToast, action ? 6000 : 3500);
    return () => clearTimeout(timer);
  }, [message, action]);
  return (
    <Animated.View
      style={[styles.bubble, useCramped() && styles.stacked, !action && styles.untouchable, entrance]}
    >
      <View style={styles.news}>
        <Icon icon={toneIcons[tone]} size={20} color={tones[tone].text} active />
        <Text weight="medium" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Button
          label={action.label}
          size="small"
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const useStyles = makeStyles((colors) => ({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
    borderRadius: radius.lg,
    borderWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px -12px ${colors.scrim}`,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-end', gap: 0 },
  news: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  untouchable: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: space.xs },
}));
