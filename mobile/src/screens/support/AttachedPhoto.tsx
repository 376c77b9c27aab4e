import { radius, space } from '@giftshop/contract/tokens/scale';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PrivatePhoto } from '../../components/media/PrivatePhoto';
import { UploadStatus } from '../../components/media/UploadStatus';
import { IconButton } from '../../components/primitives/IconButton';
import type { MessageDraft } from './useMessageDraft';

/** The draft's photo, or how its upload is going. */
export function AttachedPhoto({ message: { photoKey, upload, change } }: { message: MessageDraft }) {
  const { t } = useTranslation();
  return (
    <>
      <UploadStatus upload={upload} />
      {!!photoKey && (
        <View style={styles.row}>
          <PrivatePhoto photoKey={photoKey} width={200} label={t('support.photo')} style={styles.photo} />
          <IconButton
            icon={X}
            variant="inset"
            label={t('support.removePhoto')}
            onPress={() => change({ photoKey: null })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
  photo: { width: 64, height: 64, borderRadius: radius.md },
});
