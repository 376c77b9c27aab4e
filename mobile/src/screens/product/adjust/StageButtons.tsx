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
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/primitives/IconButton';
import { makeStyles } from '../../../theme/theme';
import type { Adjustments } from './Gestures';

const step = { move: 0.06, zoom: 1.25, turn: 5 };

/** A button for everything that a gesture can do. */
export function StageButtons({ onMove, onZoom, onTurn }: Adjustments) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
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
  );
}

const useStyles = makeStyles((colors) => ({
  tools: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
  group: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.inset },
}));
