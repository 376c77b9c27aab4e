import type { PublicUpload } from '@giftshop/contract/media/schemas';
import { Button, Upload } from 'antd';
import { api } from '../../services/api';
import { useChange } from '../../services/hooks';

export function BlankUpload({ label, onUploaded }: { label: string; onUploaded(blank: string): void }) {
  const upload = useChange(
    async (file: File) => (await api.postForm<PublicUpload>('/admin/uploads', { file })).data,
  );
  return (
    <Upload
      accept="image/jpeg,image/png"
      showUploadList={false}
      beforeUpload={(file) => {
        upload.mutate(file, { onSuccess: ({ blank }) => onUploaded(blank) });
        return false;
      }}
    >
      <Button loading={upload.isPending}>{label}</Button>
    </Upload>
  );
}
