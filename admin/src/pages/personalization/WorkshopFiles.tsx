import type { WorkshopAreas } from '@giftshop/contract/personalization/staff-schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { useQuery } from '@tanstack/react-query';
import { Button, Flex, Image, Skeleton, theme, Typography } from 'antd';
import { Download } from 'lucide-react';
import { Loaded } from '../../components/Loaded';
import { download, readDataUrl } from '../../services/api';
import { useChange, useRead } from '../../services/hooks';

const thumbnail = 96;

function DownloadButton({ path, fileName, label }: { path: string; fileName: string; label: string }) {
  const save = useChange(() => download(path, fileName));
  return (
    <Button size="small" icon={<Download size={14} />} loading={save.isPending} onClick={() => save.mutate()}>
      {label}
    </Button>
  );
}

function AreaFiles({ path, name, area }: { path: string; name: string; area: WorkshopAreas[number] }) {
  const { token } = theme.useToken();
  const preview = useQuery({ queryKey: [path, 'preview'], queryFn: () => readDataUrl(`${path}/preview`) });
  // Mid grey shows white ink and black ink alike.
  const backdrop = { background: token.colorTextQuaternary, borderRadius: token.borderRadius };
  return (
    <Flex gap={space.sm} align="center">
      {preview.isPending ? (
        <Skeleton.Node active style={{ width: thumbnail, height: thumbnail }} />
      ) : (
        <Image
          src={preview.data}
          alt="The artwork to make"
          width={thumbnail}
          height={thumbnail}
          style={{ ...backdrop, objectFit: 'contain' }}
        />
      )}
      <Flex vertical gap={space.xs}>
        <Typography.Text type="secondary">
          {Math.round(area.widthMm)} × {Math.round(area.heightMm)} mm
        </Typography.Text>
        <Flex gap={space.xs} wrap>
          <DownloadButton path={`${path}/svg`} fileName={`${name}.svg`} label="SVG" />
          <DownloadButton path={`${path}/png`} fileName={`${name}.png`} label="PNG, 300 dpi" />
        </Flex>
      </Flex>
    </Flex>
  );
}

/** The files that the workshop makes an order line from. `name` starts each file's name, such as `100042-1`. */
export function WorkshopFiles({ lineId, name }: { lineId: string; name: string }) {
  const path = `/admin/order-lines/${lineId}/workshop`;
  return (
    <Loaded query={useRead<WorkshopAreas>(path)}>
      {(areas) =>
        areas.map((area) => (
          <AreaFiles
            key={area.index}
            path={`${path}/${area.index}`}
            name={areas.length > 1 ? `${name}-area-${area.index + 1}` : name}
            area={area}
          />
        ))
      }
    </Loaded>
  );
}
