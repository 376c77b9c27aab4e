import { buffer } from 'node:stream/consumers';
import { Client, S3Error } from 'minio';
import { StartupError } from '../config/startup-error';
import type { MediaStore } from './media-store';

interface S3Settings {
  endpoint: string;
  bucket: string;
  region: string;
  accessKey: string;
  secretKey: string;
}

export async function s3MediaStore({ endpoint, bucket, ...access }: S3Settings): Promise<MediaStore> {
  const { hostname, port, protocol } = new URL(endpoint);
  // Endpoint and keys are explicit, so the client never looks for a cloud's credentials.
  const client = new Client({
    endPoint: hostname,
    port: Number(port),
    useSSL: protocol === 'https:',
    ...access,
  });
  try {
    if (!(await client.bucketExists(bucket))) await client.makeBucket(bucket, access.region);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    // Two processes that start together may both find it missing.
    if (!code?.startsWith('BucketAlready')) {
      throw new StartupError(`Cannot use the bucket ${bucket} at S3_ENDPOINT: ${message || code}.`);
    }
  }
  return {
    put: async (key, bytes) => void (await client.putObject(bucket, key, bytes)),
    get: (key) =>
      client.getObject(bucket, key).then(buffer, (error: unknown) => {
        if (error instanceof S3Error && error.code === 'NoSuchKey') return null;
        throw error;
      }),
    remove: (key) => client.removeObject(bucket, key),
    async *keys() {
      for await (const { name } of client.listObjectsV2(bucket, '', true)) yield name as string;
    },
  };
}
