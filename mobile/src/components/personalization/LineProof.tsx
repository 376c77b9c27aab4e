import { radius } from '@giftshop/contract/tokens/scale';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { Icon } from '../primitives/Icon';
import { Sheet, widthInSheet } from '../primitives/Sheet';
import { Tappable } from '../primitives/Tappable';
import { LinePicture, type LinePictureProps } from './LinePicture';
import { LineValues } from './LineValues';

/** The height that the sheet needs for its title and margins. */
const aroundPicture = 120;

/** A line's picture, which a tap makes large enough to proofread. */
export function LineProof({ size, ...shown }: LinePictureProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const { width, height } = useWindowDimensions();
  const largest = Math.min(widthInSheet(width), height - aroundPicture);
  return (
    <>
      <Tappable
        label={t('personalization.preview.zoom')}
        onPress={() => setOpen(true)}
        style={{ width: size }}
      >
        <LinePicture {...shown} size={size} />
        <View style={styles.badge}>
          <Icon icon={ZoomIn} size={12} />
        </View>
      </Tappable>
      <Sheet visible={open} title={t('personalization.preview.closeUp')} onClose={() => setOpen(false)}>
        <View style={styles.enlarged}>
          <LinePicture {...shown} size={largest} closeUp />
        </View>
        <LineValues {...shown} />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  enlarged: { alignItems: 'center' },
  badge: {
    position: 'absolute',
    right: 3,
    bottom: 3,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.floating,
  },
}));
