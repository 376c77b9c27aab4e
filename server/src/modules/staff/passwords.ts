import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const derive = promisify<string, string, number, Buffer>(scrypt);

export const generatePassword = () => randomBytes(15).toString('base64url');

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('hex');
  return `${salt}:${(await derive(password, salt, 32)).toString('hex')}`;
}

/** Takes as long without a hash, so that timing does not tell which usernames exist. */
export async function passwordMatches(password: string, stored = ''): Promise<boolean> {
  const [salt = '', hash] = stored.split(':');
  const derived = await derive(password, salt, 32);
  return hash !== undefined && timingSafeEqual(derived, Buffer.from(hash, 'hex'));
}
