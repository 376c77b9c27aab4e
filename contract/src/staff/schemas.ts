import { z } from 'zod';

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
