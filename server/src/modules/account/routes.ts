import { userChangeSchema, userSchema } from '@giftshop/contract/account/schemas';
import {
  challengeSchema,
  codeRequestSchema,
  credentialsSchema,
  sessionSchema,
  signInMethodSchema,
} from '@giftshop/contract/account/sign-in';
import { noContentSchema } from '@giftshop/contract/http/schemas';
import { shopperOf } from '../../http/callers';
import type { Api, Shop } from '../../shop/shop';
import { sendCode } from './codes';
import { changeUser, deleteAccount, readUser } from './service';
import { signIn, signOut } from './sessions';

export function accountRoutes(api: Api, shop: Shop) {
  api.get(
    '/auth/method',
    {
      config: { access: 'open' },
      schema: { summary: 'How this shop signs people in', response: { 200: signInMethodSchema } },
    },
    () => ({ kind: shop.signIn.kind }),
  );

  api.post(
    '/auth/code',
    {
      config: { access: 'open', rateLimit: { max: 10 } },
      schema: {
        summary: 'Email a one-time code',
        body: codeRequestSchema,
        response: { 200: challengeSchema },
      },
    },
    ({ body }) => sendCode(shop, body),
  );

  api.post(
    '/auth/session',
    {
      config: { access: 'open' },
      schema: {
        summary: 'Sign in',
        body: credentialsSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => signIn(shop, body),
  );

  api.delete(
    '/auth/session',
    {
      config: { access: 'shopper' },
      schema: { summary: 'Sign out, revoking this token', response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await signOut(shop, shopperOf(request));
      return reply.code(204).send(null);
    },
  );

  api.get(
    '/me',
    { config: { access: 'shopper' }, schema: { summary: 'The profile', response: { 200: userSchema } } },
    (request) => readUser(shop, shopperOf(request).userId),
  );

  api.patch(
    '/me',
    {
      config: { access: 'shopper' },
      schema: {
        summary: 'Change a part of the profile',
        body: userChangeSchema,
        response: { 200: userSchema },
      },
    },
    (request) => changeUser(shop, shopperOf(request).userId, request.body),
  );

  api.delete(
    '/account',
    {
      config: { access: 'shopper' },
      schema: { summary: 'Delete the account and anonymize its orders', response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await deleteAccount(shop, shopperOf(request).userId);
      return reply.code(204).send(null);
    },
  );
}
