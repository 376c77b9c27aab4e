import { createHash, randomBytes } from 'node:crypto';

export const newToken = (prefix = '') => prefix + randomBytes(32).toString('base64url');

/** Tokens are stored hashed, so a copy of the database signs nobody in. */
export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');
