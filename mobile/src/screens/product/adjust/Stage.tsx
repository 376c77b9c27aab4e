import { radius, space } from '@giftshop/contract/tokens/scale';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FittedScroll } from '../../../components/primitives/FittedScroll';
import { widthInSheet } from '../../../components/primitives/Sheet';
import { lazyPart } from '../../../hooks/lazyPart';
import { makeStyles } from '../../../theme/theme';
import type { Adjustments } from './Gestures';
import { StageButtons } from './StageButtons';

// The gesture and animation libraries are large, and only this needs them.
const useGestures = lazyPart(() => import('./Gestures'));

const leastHeightToStack = 520;

interface Props extends Adjustments {
  children: ReactNode;
  /** Follows the buttons. */
  note?: ReactNode;
}

/** A square picture to move, zoom and turn, by gesture or by button. */
export function Stage({ children, note, ...adjustments }: Props) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const Gestures = useGestures().part?.Gestures;
  const widest = widthInSheet(window.width);
  // It takes the height that the rest of the sheet leaves.
  const [size, setSize] = useState(widest);
  const lying = window.height < Math.min(window.width, leastHeightToStack);
  return (
    <View style={[styles.stage, lying && styles.sideBySide]}>
      <View style={styles.holder}>
        <View
          testID="stage"
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.height)}
          style={[styles.picture, { width: size, height: widest }]}
        >
          {children}
          {Gestures && <Gestures size={size} {...adjustments} />}
        </View>
      </View>
      <FittedScroll style={lying ? styles.beside : styles.below} contentContainerStyle={styles.controls}>
        <StageButtons {...adjustments} />
        {note}
      </FittedScroll>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: { flexShrink: 1, gap: space.sm },
  sideBySide: { flexDirection: 'row' },
  holder: { flexShrink: 1, alignItems: 'center' },
  picture: {
    flexShrink: 1,
    minHeight: 96,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.night,
  },
  beside: { flex: 1 },
  below: { flexGrow: 0, flexShrink: 0 },
  controls: { flexGrow: 1, justifyContent: 'center', gap: space.xs },
}));
