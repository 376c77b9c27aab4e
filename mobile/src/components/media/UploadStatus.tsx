import { radius, space } from '@giftshop/contract/tokens/scale';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorText } from '../../hooks/errors';
import type { PhotoUpload } from '../../hooks/media';
import { openPhotoSettings } from '../../services/device/photoLibrary';
import { makeStyles } from '../../theme/theme';
import { Button } from '../primitives/Button';
import { Notice } from '../primitives/Notice';
import { Text } from '../primitives/Text';

function SettingsPrompt() {
  const { t } = useTranslation();
  const [byHand, setByHand] = useState(false);
  return (
    <Notice tone="warning" message={t('media.allowAccess')}>
      <Button
        variant="secondary"
        size="small"
        icon={Settings}
        label={t('media.openSettings')}
        onPress={async () => setByHand(!(await openPhotoSettings()))}
      />
      {byHand && <Text variant="caption">{t('media.settingsByHand')}</Text>}
    </Notice>
  );
}

/** Where an upload stands: the Settings prompt, its progress, or why it failed. Nothing when idle. */
export function UploadStatus({ upload: { state, retry, cancel } }: { upload: PhotoUpload }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const errorText = useErrorText();
  if (state.step === 'idle') return null;
  if (state.step === 'denied') return <SettingsPrompt />;
  if (state.step === 'failed') {
    return (
      <Notice tone="danger" message={errorText(state.error)}>
        {retry && <Button variant="secondary" size="small" label={t('common.retry')} onPress={retry} />}
      </Notice>
    );
  }
  const percent = state.step === 'uploading' ? Math.round(state.progress * 100) : 0;
  const label = state.step === 'uploading' ? t('media.uploading', { percent }) : t('media.preparing');
  return (
    <View style={styles.row}>
      <View accessible role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.progress}>
        <Text variant="caption" weight="medium">
          {label}
        </Text>
        <View style={styles.track}>
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      </View>
      <Button variant="quiet" size="small" label={t('common.cancel')} onPress={cancel} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  progress: { flex: 1, gap: 6 },
  track: { height: 4, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.border },
  done: { height: '100%', backgroundColor: colors.action },
}));
