import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { IconButton } from '../../../components/primitives/IconButton';
import { ZoomSheet } from '../adjust/ZoomSheet';

/** Sits in the corner of a preview. */
export function ZoomButton() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  function zoom() {
    Keyboard.dismiss();
    setOpen(true);
  }
  return (
    <>
      <IconButton
        icon={ZoomIn}
        variant="floating"
        label={t('personalization.preview.zoom')}
        onPress={zoom}
        style={styles.corner}
      />
      {open && <ZoomSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', right: 4, bottom: 4 } });
