import { folderMediaStore } from '../adapters/folder-media-store';
import type { MediaStore } from '../adapters/media-store';
import { s3MediaStore } from '../adapters/s3-media-store';
import { createLog } from '../config/log';
import type { StoreSettings } from '../config/production-settings';
import { mediaFolderOf } from '../config/settings';
import { openPostgres } from '../db/postgres';

function openMediaStore(settings: StoreSettings): Promise<MediaStore> {
  const {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY: accessKey,
    S3_SECRET_KEY: secretKey,
  } = settings;
  return endpoint && bucket && accessKey && secretKey
    ? s3MediaStore({ endpoint, bucket, accessKey, secretKey, region: settings.S3_REGION })
    : folderMediaStore(mediaFolderOf(settings));
}

/** Where a production shop keeps its data. */
export async function openStores(settings: StoreSettings) {
  const log = createLog(settings.LOG_LEVEL);
  const mediaStore = await openMediaStore(settings);
  return { log, mediaStore, database: await openPostgres(settings.DATABASE_URL, log) };
}
