import type { Field } from '@giftshop/contract/personalization/fields';
import { formatPhotoValue, parsePhotoValue, type PhotoValue } from '@giftshop/contract/personalization/photo';
import { photoSlotOf } from '@giftshop/contract/personalization/template';
import { radius, space } from '@giftshop/contract/tokens/scale';
import { useQuery } from '@tanstack/react-query';
import CropIcon from 'lucide-react-native/icons/crop';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UploadStatus } from '../../../components/media/UploadStatus';
import { Button } from '../../../components/primitives/Button';
import { Icon } from '../../../components/primitives/Icon';
import { IconButton } from '../../../components/primitives/IconButton';
import { Notice } from '../../../components/primitives/Notice';
import { Skeleton } from '../../../components/primitives/Skeleton';
import { Tappable } from '../../../components/primitives/Tappable';
import { Text } from '../../../components/primitives/Text';
import { isGone, useErrorText } from '../../../hooks/errors';
import { photoQuery, usePhotoUpload } from '../../../hooks/media';
import { makeStyles } from '../../../theme/theme';
import { CropSheet } from '../adjust/CropSheet';
import { CroppedPhoto, PrintVerdict, type Frame } from '../adjust/CroppedPhoto';
import { useFieldError, useForm, useValue } from './context';
import { FieldFrame } from './FieldFrame';
import { enter, forgive } from './state';

const thumbnail = { width: 64, height: 64 };
const plainFrame: Frame = { mask: 'rect', width: 100, height: 100 };

function ChosenPhoto({
  field,
  value,
  onReplace,
}: {
  field: Field;
  value: PhotoValue;
  onReplace: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const errorText = useErrorText();
  const { store, design } = useForm();
  const { data: photo, error, refetch } = useQuery(photoQuery(value.key));
  const [adjusting, setAdjusting] = useState(false);
  const frame = (design && photoSlotOf(design, field.id)) ?? plainFrame;

  // A draft can outlive its photo, which expires if nothing was ordered with it.
  const gone = !photo && isGone(error);
  useEffect(() => {
    if (!gone) return;
    store.setState(({ refused }) => ({ refused: { ...refused, [field.id]: { code: 'invalidPhoto' } } }));
    // It comes back if it was only waiting for a guest's photos to join the account.
    return () => store.setState(({ refused }) => ({ refused: forgive(refused, [field.id]) }));
  }, [gone, store, field.id]);

  return (
    <>
      <View style={styles.chosen}>
        {photo ? (
          <CroppedPhoto photo={photo} crop={value.crop} frame={frame} style={thumbnail} />
        ) : (
          <Skeleton {...thumbnail} />
        )}
        <View style={styles.actions}>
          <Button
            variant="secondary"
            size="small"
            icon={CropIcon}
            label={t('personalization.photo.adjust')}
            disabled={!photo}
            onPress={() => setAdjusting(true)}
          />
          <Button
            variant="secondary"
            size="small"
            label={t('personalization.photo.replace')}
            onPress={onReplace}
          />
        </View>
        <IconButton
          icon={Trash}
          size={20}
          color="muted"
          label={t('personalization.photo.remove')}
          onPress={() => enter(store, { [field.id]: '' })}
        />
      </View>
      {photo && <PrintVerdict photo={photo} crop={value.crop} frame={frame} />}
      {!photo && error && !gone && (
        <Notice tone="danger" message={errorText(error)}>
          <Button variant="secondary" size="small" label={t('common.retry')} onPress={() => void refetch()} />
        </Notice>
      )}
      {photo && adjusting && (
        <CropSheet
          photo={photo}
          frame={frame}
          initialCrop={value.crop}
          onDone={(crop) => {
            enter(store, { [field.id]: formatPhotoValue({ key: value.key, crop }) });
            setAdjusting(false);
          }}
        />
      )}
    </>
  );
}

export function PhotoField({ field }: { field: Field }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { store, show } = useForm();
  const value = parsePhotoValue(useValue(field));
  const error = useFieldError(field);
  const upload = usePhotoUpload(({ key }) => enter(store, { [field.id]: key }));

  useEffect(() => {
    if (!upload.busy) return;
    store.setState(({ uploading }) => ({ uploading: [...uploading, field.id] }));
    return () =>
      store.setState(({ uploading }) => ({ uploading: uploading.filter((id) => id !== field.id) }));
  }, [upload.busy, store, field.id]);

  const showField = useEffectEvent(() => show(field.id));
  useEffect(() => {
    if (upload.state.step === 'failed' || upload.state.step === 'denied') showField();
  }, [upload.state]);

  return (
    <FieldFrame field={field} error={error} chosen={value ? t('personalization.photo.added') : undefined}>
      {value ? (
        <ChosenPhoto field={field} value={value} onReplace={upload.pick} />
      ) : (
        <Tappable
          label={t('media.add')}
          disabled={upload.busy}
          onPress={upload.pick}
          style={[styles.add, !!error && styles.invalid]}
        >
          <Icon icon={ImagePlus} size={26} />
          <Text weight="semibold">{t('media.add')}</Text>
          <Text variant="caption" color="mutedOnGrey" center>
            {t('personalization.photo.rules')}
          </Text>
        </Tappable>
      )}
      <UploadStatus upload={upload} />
    </FieldFrame>
  );
}

const useStyles = makeStyles((colors) => ({
  add: {
    alignItems: 'center',
    gap: space.xxs,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
    backgroundColor: colors.page,
  },
  invalid: { borderColor: colors.danger },
  chosen: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  actions: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
}));
