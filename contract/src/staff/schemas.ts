import { z } from 'zod';
import { instantSchema, pageQuerySchema } from '../http/schemas';

export const usernameSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9][a-z0-9._@-]{0,99}$/, 'A username has letters, digits and . _ @ - only');

export const staffSignInSchema = z.object({
  username: z.string().trim().toLowerCase().min(1).max(100),
  password: z.string().min(1).max(200),
});
export type StaffSignIn = z.infer<typeof staffSignInSchema>;

export const staffSessionSchema = z.object({ token: z.string(), username: z.string() });
export type StaffSession = z.infer<typeof staffSessionSchema>;

export const staffAccountSchema = z.object({ username: z.string(), createdAt: instantSchema });
export type StaffAccount = z.infer<typeof staffAccountSchema>;

export const staffChangeSchema = z.object({
  id: z.int(),
  at: instantSchema,
  username: z.string(),
  summary: z.string(),
  /** The method and path of the request. */
  target: z.string(),
  details: z.string(),
});
export type StaffChange = z.infer<typeof staffChangeSchema>;

export const staffChangeQuerySchema = pageQuerySchema.extend({ q: z.string().trim().max(200).default('') });
export type StaffChangeQuery = z.infer<typeof staffChangeQuerySchema>;
