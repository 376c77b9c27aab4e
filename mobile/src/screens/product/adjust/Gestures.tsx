import { useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { hairline, makeStyles } from '../../../theme/theme';

export interface Adjustments {
  /** In widths of the stage. */
  onMove: (across: number, down: number) => void;
  onZoom: (factor: number) => void;
  /** In degrees clockwise. Without it, nothing turns. */
  onTurn?: (degrees: number) => void;
}

/** Covers a square stage and takes its drags, pinches and twists. While a photo is held, it shows thirds. */
export function Gestures({ size, ...adjustments }: Adjustments & { size: number }) {
  const styles = useStyles();
  const latest = useRef(adjustments);
  latest.current = adjustments;
  const held = useSharedValue(0);
  const guides = useAnimatedStyle(() => ({ opacity: held.get() }));

  // The engine's rules place the picture, and they run on the JavaScript thread.
  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pan()
          .runOnJS(true)
          .minDistance(1)
          .averageTouches(true)
          .onBegin(() => held.set(withTiming(0.6)))
          .onChange(({ changeX, changeY }) => latest.current.onMove(changeX / size, changeY / size))
          .onFinalize(() => held.set(withTiming(0))),
        Gesture.Pinch()
          .runOnJS(true)
          .onChange(({ scaleChange }) => latest.current.onZoom(scaleChange)),
        Gesture.Rotation()
          .runOnJS(true)
          .onChange(({ rotationChange }) => latest.current.onTurn?.((rotationChange * 180) / Math.PI)),
      ),
    [size, held],
  );

  return (
    // A sheet is a window of its own on Android, so it needs its own root.
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <Animated.View collapsable={false} style={StyleSheet.absoluteFill}>
          {adjustments.onTurn &&
            [styles.column, styles.row].map((third, index) => (
              <Animated.View key={index} style={[styles.third, third, guides]} />
            ))}
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles((colors) => ({
  third: { position: 'absolute', borderColor: colors.onNight },
  column: {
    top: 0,
    bottom: 0,
    left: '33.3%',
    right: '33.3%',
    borderLeftWidth: hairline,
    borderRightWidth: hairline,
  },
  row: {
    left: 0,
    right: 0,
    top: '33.3%',
    bottom: '33.3%',
    borderTopWidth: hairline,
    borderBottomWidth: hairline,
  },
}));
