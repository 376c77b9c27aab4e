import { space } from '@giftshop/contract/tokens/scale';
import { Button, Flex, Image } from 'antd';
import { ArrowLeft, Trash2 } from 'lucide-react';
import { PictureUpload } from '../../components/PictureUpload';

const size = 88;

/** The first picture is the one on the product's card. */
export function Pictures({
  value: urls = [],
  onChange,
}: {
  value?: string[];
  onChange?(urls: string[]): void;
}) {
  const without = (url: string) => urls.filter((other) => other !== url);
  return (
    <Flex gap={space.sm} align="flex-start" wrap>
      {urls.map((url, index) => (
        <Flex key={url} vertical align="center" gap={space.xs}>
          <Image
            src={url}
            alt={`Picture ${index + 1}`}
            width={size}
            height={size}
            style={{ objectFit: 'cover' }}
          />
          <Flex gap={space.xs}>
            <Button
              size="small"
              aria-label="Show first"
              disabled={index === 0}
              icon={<ArrowLeft size={14} />}
              onClick={() => onChange?.([url, ...without(url)])}
            />
            <Button
              size="small"
              aria-label="Remove picture"
              icon={<Trash2 size={14} />}
              onClick={() => onChange?.(without(url))}
            />
          </Flex>
        </Flex>
      ))}
      <PictureUpload label="Add a picture" onUploaded={({ url }) => onChange?.([...without(url), url])} />
    </Flex>
  );
}
