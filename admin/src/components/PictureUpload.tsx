import type { PublicUpload } from '@giftshop/contract/media/schemas';
import { Button, Upload } from 'antd';
import { api } from '../services/api';
import { useChange } from '../services/hooks';

export function PictureUpload({
  label,
  onUploaded,
}: {
  label: string;
  onUploaded(upload: PublicUpload): void;
}) {
  const upload = useChange(
    async (file: File) => (await api.postForm<PublicUpload>('/admin/uploads', { file })).data,
  );
  return (
    <Upload
      accept="image/jpeg,image/png"
      showUploadList={false}
      beforeUpload={(file) => {
        upload.mutate(file, { onSuccess: (uploaded) => onUploaded(uploaded) });
        return false;
      }}
    >
      <Button loading={upload.isPending}>{label}</Button>
    </Upload>
  );
}
