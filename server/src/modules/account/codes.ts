import { randomInt } from 'node:crypto';
import {
  codeLength,
  codeLifeMinutes,
  type Challenge,
  type CodeRequest,
  codeProofSchema,
  type Credentials,
} from '@giftshop/contract/account/sign-in';
import { hourMs, minuteMs } from '@giftshop/contract/calendar/dates';
import type { Identity } from '../../adapters/sign-in';
import { ago } from '../../shop/clock';
import { conflict, invalid, Refusal } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { hashToken, newToken } from '../../shop/tokens';
import { countCodesSince, deleteCode, deleteCodesUntil, insertCode, tryCode } from './code-repository';

const triesPerCode = 5;
const codesPerHour = 5;

const hashCode = (challenge: string, email: string, code: string) =>
  hashToken(`${challenge} ${email} ${code}`);

/** Never looks at the accounts, so neither the answer nor its timing tells whether the address has one. */
export async function sendCode(shop: Shop, { email, language }: CodeRequest): Promise<Challenge> {
  if (shop.signIn.kind !== 'emailCode') throw conflict('noCodeNeeded', 'This shop signs in without a code.');
  const challenge = newToken();
  const code = String(randomInt(10 ** codeLength)).padStart(codeLength, '0');
  const row = {
    challengeHash: hashToken(challenge),
    emailHash: hashToken(email),
    codeHash: hashCode(challenge, email, code),
    triesLeft: triesPerCode,
    sentAt: shop.clock.now(),
  };
  await shop.db.transaction(async (tx) => {
    if ((await countCodesSince(tx, row.emailHash, ago(shop, hourMs))) >= codesPerHour) {
      throw new Refusal(
        429,
        'tooManyCodes',
        'Too many codes were sent to that address. Try again in an hour.',
      );
    }
    await insertCode(tx, row);
  });
  // Sent at once and not as a job: a job would store the code, and the shopper should hear of a failure.
  try {
    await shop.signIn.sendCode({ to: email, code, language });
  } catch (error) {
    await deleteCode(shop.db, row.challengeHash);
    throw error;
  }
  return { challenge };
}

export async function redeemCode(shop: Shop, credentials: Credentials): Promise<Identity> {
  const proof = codeProofSchema.safeParse(credentials);
  if (proof.error) throw invalid('invalid', proof.error.issues.map(({ message }) => message).join('; '));
  const { email, code } = proof.data;
  const { challenge } = credentials;
  if (!email || !challenge || !code) {
    throw invalid('codeNeeded', 'Ask for a code, then send email, challenge and code.');
  }
  const sentAfter = ago(shop, codeLifeMinutes * minuteMs);
  const attempt = await tryCode(shop.db, hashToken(challenge), hashCode(challenge, email, code), sentAfter);
  if (attempt?.isRight) return { subject: `email:${email}`, email };
  if (attempt?.triesLeft) throw invalid('wrongCode', 'That code is not right.');
  throw invalid('codeExpired', 'That code no longer works. Ask for a new one.');
}

export const forgetOldCodes = (shop: Shop) => deleteCodesUntil(shop.db, ago(shop, hourMs));
