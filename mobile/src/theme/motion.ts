import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

let reduceMotion = false;
void AccessibilityInfo.isReduceMotionEnabled().then((enabled) => (reduceMotion = enabled));

/** A style that slides a component into place from `offset` points away when it appears. */
export function useEntrance(offset: number) {
  const [progress] = useState(() => new Animated.Value(reduceMotion ? 1 : 0));
  useEffect(() => {
    const entrance = Animated.timing(progress, {
      toValue: 1,
      duration: 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    entrance.start();
    return () => entrance.stop();
  }, [progress]);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [offset, 0] });
  return { transform: [{ translateY }] };
}
