import { useQuery } from '@tanstack/react-query';
import { Image } from 'antd';
import { readDataUrl } from '../services/api';
import { Loaded } from './Loaded';

/** A private photo needs the staff token, so a plain address cannot show it. */
export function ShopperPhoto({ photoKey }: { photoKey: string }) {
  const path = `/media/${encodeURIComponent(photoKey)}?width=1000`;
  const photo = useQuery({ queryKey: [path], queryFn: () => readDataUrl(path), staleTime: 'static' });
  return <Loaded query={photo}>{(src) => <Image src={src} alt="The shopper’s photo" width={160} />}</Loaded>;
}
