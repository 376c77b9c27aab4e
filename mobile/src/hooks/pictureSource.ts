import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { absoluteUrl } from '../config/server';

/** Where a picture loads from. One that fails has no `uri` until the connection returns, and is then tried again. */
export function usePictureSource(url: string | null | undefined, onFailure?: () => void) {
  const [failedUrl, setFailedUrl] = useState<typeof url>();
  if (failedUrl && failedUrl !== url) setFailedUrl(undefined);
  useEffect(() => {
    if (!failedUrl) return;
    return onlineManager.subscribe((online) => online && setFailedUrl(undefined));
  }, [failedUrl]);
  function onError() {
    setFailedUrl(url);
    onFailure?.();
  }
  return { uri: url && url !== failedUrl ? absoluteUrl(url) : undefined, onError };
}
