import { radius, space } from '@giftshop/contract/tokens/scale';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../components/primitives/IconButton';
import { lazyPart } from '../../../hooks/lazyPart';
import { columnWidth, makeStyles } from '../../../theme/theme';
import type { Adjustments } from './Gestures';

// The gesture and animation libraries are large, and only this needs them.
const useGestures = lazyPart(() => import('./Gestures'));

const step = { move: 0.06, zoom: 1.25, turn: 5 };

/** A square picture to move, zoom and turn, by gesture or by button. */
export function Stage({ children, ...adjustments }: Adjustments & { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const window = useWindowDimensions();
  const Gestures = useGestures().part?.Gestures;
  const widest = Math.min(window.width, columnWidth.narrow) - 2 * space.md;
  // It takes the height that the rest of the sheet leaves.
  const [size, setSize] = useState(widest);
  const { onMove, onZoom, onTurn } = adjustments;
  return (
    <View style={styles.stage}>
      <View
        testID="stage"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.height)}
        style={[styles.picture, { width: size, height: widest }]}
      >
        {children}
        {Gestures && <Gestures size={size} {...adjustments} />}
      </View>
      <View style={styles.tools}>
        <View style={styles.group}>
          <IconButton
            icon={ZoomOut}
            label={t('personalization.stage.zoomOut')}
            onPress={() => onZoom(1 / step.zoom)}
          />
          <IconButton
            icon={ZoomIn}
            label={t('personalization.stage.zoomIn')}
            onPress={() => onZoom(step.zoom)}
          />
        </View>
        {onTurn && (
          <View style={styles.group}>
            <IconButton
              icon={RotateCcw}
              label={t('personalization.stage.tiltLeft')}
              onPress={() => onTurn(-step.turn)}
            />
            <IconButton
              icon={RotateCw}
              label={t('personalization.stage.tiltRight')}
              onPress={() => onTurn(step.turn)}
            />
            <IconButton
              icon={RotateCwSquare}
              label={t('personalization.stage.quarterTurn')}
              onPress={() => onTurn(90)}
            />
          </View>
        )}
        <View style={styles.group}>
          <IconButton
            icon={ArrowLeft}
            label={t('personalization.stage.left')}
            onPress={() => onMove(-step.move, 0)}
          />
          <IconButton
            icon={ArrowUp}
            label={t('personalization.stage.up')}
            onPress={() => onMove(0, -step.move)}
          />
          <IconButton
            icon={ArrowDown}
            label={t('personalization.stage.down')}
            onPress={() => onMove(0, step.move)}
          />
          <IconButton
            icon={ArrowRight}
            label={t('personalization.stage.right')}
            onPress={() => onMove(step.move, 0)}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: { flexShrink: 1, alignItems: 'center', gap: space.sm },
  picture: {
    flexShrink: 1,
    minHeight: 96,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.night,
  },
  tools: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
  group: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.inset },
}));
