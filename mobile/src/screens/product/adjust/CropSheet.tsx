import type { Photo } from '@giftshop/contract/personalization/engine/masks';
import { fitCrop, moveCrop, wholePhoto, type Crop } from '@giftshop/contract/personalization/photo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/primitives/Button';
import { Sheet } from '../../../components/primitives/Sheet';
import { CroppedPhoto, PrintVerdict, surroundOf, type Frame } from './CroppedPhoto';
import { Stage } from './Stage';

interface Props {
  photo: Photo;
  frame: Frame;
  initialCrop: Crop;
  /** However the sheet is closed, the crop is kept. */
  onDone: (crop: Crop) => void;
}

export function CropSheet({ photo, frame, initialCrop, onDone }: Props) {
  const { t } = useTranslation();
  const [crop, setCrop] = useState(initialCrop);
  const change = (to: (from: Crop) => Partial<Crop>) =>
    setCrop((from) => fitCrop({ ...from, ...to(from) }, photo, frame).crop);
  const side = surroundOf(frame);
  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('personalization.photo.reset')}
        onPress={() => setCrop(wholePhoto)}
      />
      <Button label={t('common.done')} onPress={() => onDone(crop)} style={styles.done} />
    </>
  );
  return (
    <Sheet
      visible
      scroll={false}
      title={t('personalization.photo.adjustTitle')}
      onClose={() => onDone(crop)}
      footer={footer}
    >
      <Stage
        onMove={(across, down) => change((from) => moveCrop(from, across * side, down * side, photo, frame))}
        onZoom={(factor) => change(({ zoom }) => ({ zoom: zoom * factor }))}
        onTurn={(degrees) => change(({ rotation }) => ({ rotation: rotation + degrees }))}
        note={
          <View style={styles.verdict}>
            <PrintVerdict photo={photo} crop={crop} frame={frame} />
          </View>
        }
      >
        <CroppedPhoto photo={photo} crop={crop} frame={frame} surround />
      </Stage>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  done: { flex: 1 },
  // Room for the longer verdict, so that the photo does not jump under the fingers.
  verdict: { minHeight: 64, justifyContent: 'center' },
});
