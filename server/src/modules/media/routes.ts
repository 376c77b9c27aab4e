import multipart from '@fastify/multipart';
import { maxPhotoBytes } from '@giftshop/contract/media/limits';
import { photoSizeSchema, publicUploadSchema, uploadSchema } from '@giftshop/contract/media/schemas';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { visitorOrStaffOf } from '../../http/callers';
import { invalid, Refusal } from '../../shop/refusal';
import type { Api, Shop } from '../../shop/shop';
import { pictureAccess, sendPicture, widthSchema } from '../../http/picture-replies';
import { readPublicPicture, savePublicPicture } from './public-pictures';
import { describePhoto, readPhoto, savePhoto } from './service';

const noFile = () => invalid('noFile', 'Send the photo as multipart form data, in a part named "file".');

async function uploadedFile(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new Refusal(413, 'photoTooLarge', 'This photo is over 15 MB. Choose a smaller one.');
    }
  }
  throw noFile();
}

const params = z.object({ key: z.string().max(80) });
const consumes = ['multipart/form-data'];

export async function mediaRoutes(api: Api, shop: Shop) {
  await api.register(multipart, {
    limits: { fileSize: maxPhotoBytes, files: 1, fields: 10, fieldSize: 1000 },
  });

  api.post(
    '/media',
    {
      // A guest can take a new device id at will, so the address is limited as well.
      config: { access: 'visitorOrStaff', rateLimit: { max: 30 } },
      schema: {
        summary: 'Upload a private JPEG or PNG in the part "file"',
        consumes,
        response: { 200: uploadSchema },
      },
    },
    async (request) => savePhoto(shop, visitorOrStaffOf(request), await uploadedFile(request)),
  );

  api.get(
    '/media/:key',
    {
      config: { access: 'visitorOrStaff' },
      schema: {
        summary: 'A photo, for its owner and staff',
        params,
        querystring: z.object({ width: widthSchema.optional() }),
      },
    },
    async (request, reply) => {
      const { bytes, type } = await readPhoto(
        shop,
        visitorOrStaffOf(request),
        request.params.key,
        request.query.width,
      );
      return reply.type(type).header('x-content-type-options', 'nosniff').send(bytes);
    },
  );

  api.get(
    '/media/:key/size',
    {
      config: { access: 'visitorOrStaff' },
      schema: { summary: "A photo's size in pixels", params, response: { 200: photoSizeSchema } },
    },
    (request) => describePhoto(shop, visitorOrStaffOf(request), request.params.key),
  );

  api.post(
    '/admin/uploads',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Upload a public product picture or blank in the part "file"',
        consumes,
        response: { 200: publicUploadSchema },
      },
    },
    async (request) => savePublicPicture(shop, await uploadedFile(request)),
  );

  api.get(
    '/uploads/:key',
    {
      config: pictureAccess(shop),
      schema: {
        summary: 'A picture that staff uploaded, as WebP',
        params,
        querystring: z.object({ width: widthSchema.default(1000) }),
      },
    },
    async (request, reply) =>
      sendPicture(reply, await readPublicPicture(shop, request.params.key, request.query.width)),
  );
}
